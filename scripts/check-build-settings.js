// Gradle and Xcode run this before a release build, which would crash at launch without its settings.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

function readSettings(fileName) {
  const filePath = path.resolve(__dirname, '..', fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

// react-native-config reads the file that ENVFILE names.
const fileName = process.env.ENVFILE ?? '.env';
const settings = readSettings(fileName);
const missingKeys = Object.keys(readSettings('.env.example')).filter(
  key => !settings[key]?.trim(),
);
if (missingKeys.length > 0) {
  console.error(
    `error: ${fileName} has no value for ${missingKeys.join(', ')}. See .env.example.`,
  );
  process.exitCode = 1;
}
