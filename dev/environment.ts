export const DEV_HOST = '127.0.0.1';

/** The `demo-` prefix tells the Firebase CLI that no real project exists. */
export const DEV_PROJECT_ID = 'demo-khidki';

export const DEV_FIREBASE_SETTINGS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  projectId: DEV_PROJECT_ID,
};

export const DEV_PORTS = {
  app: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9229,
};

export type Ports = typeof DEV_PORTS;
