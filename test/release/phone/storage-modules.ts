import path from 'node:path';

import {createInertModule} from './core-modules';

function createKeyValueModule({databases}) {
  const getDatabase = name => (databases[name] ??= new Map());
  return {
    getKeys: async name => [...getDatabase(name).keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: getDatabase(name).get(key) ?? null})),
    async setValues(name, entries) {
      for (const {key, value} of entries) getDatabase(name).set(key, value);
      return entries;
    },
    async removeValues(name, keys) {
      for (const key of keys) getDatabase(name).delete(key);
    },
  };
}

function createKeystoreModule({keystore}) {
  return {
    getGenericPasswordForOptions: async ({service}) =>
      keystore.get(service) ?? false,
    async setGenericPasswordForOptions({service, storage}, username, password) {
      keystore.set(service, {username, password});
      return {service, storage};
    },
    resetGenericPasswordForOptions: async ({service}) =>
      keystore.delete(service),
  };
}

function createFileModule({files}) {
  return {
    ...createInertModule([], {CachesDirectoryPath: '/cache'}),
    async mkdir() {},
    writeFile: async (filePath, base64) => files.set(filePath, base64),
    async readFile(filePath) {
      if (!files.has(filePath)) throw new Error(`ENOENT: ${filePath}`);
      return files.get(filePath);
    },
    readDir: async directory =>
      [...files.keys()]
        .filter(filePath => path.dirname(filePath) === directory)
        .map(filePath => ({name: path.basename(filePath), path: filePath})),
    unlink: async filePath => files.delete(filePath),
  };
}

/** The modules whose data is kept in `device`, and so survives a restart. */
export function createStorageModules({device}) {
  return {
    RNAsyncStorage: createKeyValueModule(device),
    RNKeychainManager: createKeystoreModule(device),
    ReactNativeFs: createFileModule(device),
  };
}
