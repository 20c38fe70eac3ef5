// Loading and warming up these libraries again would take seconds for each test file.
const SHARED_MODULE_NAMES = [
  'firebase-admin/app',
  'firebase-admin/app-check',
  'firebase-admin/auth',
  'firebase-admin/firestore',
  'zod',
];

for (const moduleName of SHARED_MODULE_NAMES)
  jest.doMock(moduleName, () => globalThis.requireInWorker(moduleName));
