import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {DEV_HOST, type Ports} from '../environment';

async function writeJson(filePath: string, content: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, JSON.stringify(content, null, 2));
}

/**
 * Writes the Firebase CLI's configuration to `directory`, and returns the
 * environment that keeps the CLI on loopback.
 */
export async function writeCliConfig(
  directory: string,
  ports: Ports,
  rulesPath = 'firestore.rules',
): Promise<NodeJS.ProcessEnv> {
  const getAddress = (port: number) => ({host: DEV_HOST, port});
  await writeJson(path.join(directory, 'firebase.json'), {
    firestore: {rules: path.resolve(rulesPath)},
    functions: {source: 'functions'},
    emulators: {
      auth: getAddress(ports.auth),
      firestore: {
        ...getAddress(ports.firestore),
        websocketPort: ports.firestoreWebsocket,
      },
      functions: getAddress(ports.functions),
      hub: getAddress(ports.hub),
      logging: getAddress(ports.logging),
      eventarc: getAddress(ports.eventarc),
      tasks: getAddress(ports.tasks),
      ui: {enabled: false},
      // Each server test uses a project id of its own.
      singleProjectMode: false,
    },
  });

  // A recent `motd.fetched` stops the CLI from fetching its message of the day.
  const configHome = path.join(directory, 'config');
  await writeJson(path.join(configHome, 'configstore/firebase-tools.json'), {
    motd: {fetched: Date.now()},
  });

  return {
    ...process.env,
    XDG_CONFIG_HOME: configHome,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: '8',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  };
}
