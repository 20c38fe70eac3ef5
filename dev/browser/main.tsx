import './fonts.css';
import './preview.css';

import {browserLocalPersistence} from 'firebase/auth';
import {disableNetwork, getFirestore} from 'firebase/firestore';
import {createRoot} from 'react-dom/client';

import {initializeFirebase} from '@api/firebase';
import {navigationRef} from '@navigation/navigation-ref';
import {endSession} from '@api/sign-out';
import {startApp} from '@startup/start-app';
import {setLanguage} from '@store/preferences.store';

import {App} from '../../App';
import {connectEmulators, getEmulatorSettings} from '../connect-emulators';
import {createBrowserDevices} from '../devices/browser-devices';
import {setSwitch} from '../devices/switches';
import type {Ports} from '../environment';
import {DevPanel} from './panel/DevPanel';
import {switchAccount} from './switch-account';

/** Defined by `vite.config.ts`. */
declare const PORT_SETS: [Ports, ...Ports[]];

const ports =
  PORT_SETS.find(({app}) => app === Number(location.port)) ?? PORT_SETS[0];

// A phone has its fonts offline; a browser would fetch each at its first use.
document.fonts.forEach(font => font.load());

const devices = createBrowserDevices();
const startup = startApp(devices, () => {
  initializeFirebase(getEmulatorSettings(ports), browserLocalPersistence);
  connectEmulators(ports);
});

createRoot(document.getElementById('phone') as HTMLElement).render(
  <App devices={devices} startup={startup} />,
);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <DevPanel ports={ports} />,
);

// Browser tests and the benchmark run at phone size, where the panel is closed, and use these instead.
Object.assign(window, {
  khidkiDev: {
    setSwitch,
    setLanguage,
    switchAccount,
    navigationRef,
    endSession,
    disconnectFirestore: () => disableNetwork(getFirestore()),
  },
});
