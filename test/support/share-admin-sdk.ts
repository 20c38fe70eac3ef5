// Loading and warming up the Admin SDK again would take seconds for each test file.
for (const name of ['app', 'app-check', 'auth', 'firestore']) {
  const moduleName = `firebase-admin/${name}`;
  jest.doMock(moduleName, () => globalThis.requireInWorker(moduleName));
}
