import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

function runCheck(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'khidki-settings-'));
  const filePath = path.join(directory, '.env');
  if (content !== null) writeFileSync(filePath, content);
  const result = spawnSync(
    process.execPath,
    ['scripts/check-build-settings.js'],
    {env: {ENVFILE: filePath}, encoding: 'utf8'},
  );
  rmSync(directory, {recursive: true});
  return result;
}

it('fails without the file', () => {
  expect(runCheck(null).status).toBe(1);
});

it('names a setting that is empty', () => {
  expect(
    runCheck('FIREBASE_API_KEY=a\nFIREBASE_PROJECT_ID=\nFIREBASE_APP_ID=c\n'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no value for FIREBASE_PROJECT_ID.'),
  });
});

it('passes with every setting, saved with Windows line endings', () => {
  expect(
    runCheck('FIREBASE_API_KEY=a\r\nFIREBASE_PROJECT_ID=b\r\nFIREBASE_APP_ID=c')
      .status,
  ).toBe(0);
});
