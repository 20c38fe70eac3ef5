import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {TEST_PORTS} from '@test/support/ports';
import {runCommand} from '@test/support/run-command';

// The emulators hold the stand-ins' records, and any state that an adapter keeps in Firestore.
runWithEmulators({ports: TEST_PORTS, functions: 'off'}, () =>
  runCommand('jest', ['test/partners/', '--runInBand']),
);
