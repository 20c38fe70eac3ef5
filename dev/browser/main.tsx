import './fonts.css';
import './preview.css';
import './system-fonts.css';

import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';

import {type FirebaseSettings, initializeFirebase} from '@api/firebase';
import {navigationRef} from '@navigation/navigation-ref';
import {startApp} from '@startup/start-app';
import {setLanguage} from '@store/preferences.store';

import {App} from '../../App';
import {connectEmulators, getEmulatorSettings} from '../connect-emulators';
import {createBrowserDevices} from '../devices/browser-devices';
import {setSwitch} from '../devices/switches';
import type {Ports} from '../environment';
import {DevPanel} from './panel/DevPanel';
import {openSessionFromUrl, switchAccount} from './switch-account';

/** Defined by `vite.config.ts`. */
declare const EMULATOR_PORTS: Ports;

declare global {
  interface Window {
    /** Set by a browser test, which has its own project and functions. */
    khidkiTestSettings?: Partial<FirebaseSettings>;
  }
}

// A phone has its fonts offline; a browser would fetch each at its first use.
// Those of `system-fonts.css` are too many to fetch on every page.
document.fonts.forEach(font => font.family !== 'Roboto' && font.load());

const devices = createBrowserDevices();
const waitForStartup = startApp(devices, () => {
  initializeFirebase(
    {...getEmulatorSettings(EMULATOR_PORTS), ...window.khidkiTestSettings},
    browserLocalPersistence,
  );
  connectEmulators(EMULATOR_PORTS);
});

createRoot(document.getElementById('phone') as HTMLElement).render(
  <App
    devices={devices}
    waitForStartup={() => waitForStartup().then(openSessionFromUrl)}
  />,
);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <DevPanel ports={EMULATOR_PORTS} />,
);

// Browser tests and the benchmark run at phone size, where the panel is closed, and use these instead.
Object.assign(window, {
  khidkiDev: {
    setSwitch,
    setLanguage,
    switchAccount,
    navigationRef,
  },
});
