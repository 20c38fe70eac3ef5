// Import this before firebase-admin. Without it, Google's auth library probes
// the cloud metadata server, although every emulator is on loopback.
process.env.METADATA_SERVER_DETECTION = 'none';

export {};
