import {setTimeout as sleep} from 'node:timers/promises';

import {version} from '../../../package.json';
import {getNetInfoState} from './library-modules';
import {countEvaluatedBytes, startProcess} from './runtime';
import {
  getAccessibleName,
  listScreenProps,
  listVisibleNodes,
  readScreen,
} from './screen-reader';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 15;

/** The Firestore SDK logs this as an error whenever it has no connection. */
const FIRESTORE_OFFLINE_NOTICE = 'Could not reach Cloud Firestore backend';

const matchesName = (node, name) =>
  name instanceof RegExp
    ? name.test(getAccessibleName(node))
    : getAccessibleName(node) === name;

export function createPhone() {
  const device = {
    languageCodes: ['en'],
    appVersion: version,
    /** `online`, `offline`, or `no_data` for a signal that carries nothing. */
    network: 'online',
    isScreenProtected: false,
    calledFunctions: new Set(),
    databases: {},
    keystore: new Map(),
    files: new Map(),
  };
  const errors = [];
  let appProcess;

  function reportError(message) {
    const isExpected =
      device.network !== 'online' && message.includes(FIRESTORE_OFFLINE_NOTICE);
    if (!isExpected) errors.push(message);
  }

  async function waitUntil(description, getResult) {
    const deadline = Date.now() + TIMEOUT_MS;
    do {
      await sleep(POLL_INTERVAL_MS);
      const result = getResult();
      if (result) return result;
    } while (Date.now() < deadline && errors.length === 0);
    throw new Error(
      `Expected ${description}. The screen shows:\n${phone.readScreen()}`,
    );
  }

  const waitForNode = (name, isCandidate) =>
    waitUntil(`an enabled control named ${name}`, () =>
      listVisibleNodes(appProcess.viewTree.root).findLast(
        node =>
          isCandidate(node) &&
          !node.props.accessibilityState?.disabled &&
          matchesName(node, name),
      ),
    );

  const sendUserEvent = (node, type, payload) =>
    appProcess.viewTree.sendEvent(node, type, payload, {isDiscrete: true});

  const phone = {
    device,
    errors,
    waitUntil,
    readScreen: () => readScreen(appProcess.viewTree.root),
    countEvaluatedBytes: () =>
      countEvaluatedBytes(appProcess.evaluatedModuleIds),
    getNavigation: () =>
      listScreenProps(appProcess.viewTree.root)[0].navigation,
    getRouteName: () =>
      listScreenProps(appProcess.viewTree.root).at(-1)?.route.name,
    /** Kills the app's process if it is running, and starts a new one. */
    launch() {
      phone.kill();
      appProcess = startProcess(device, reportError);
    },
    kill: () => appProcess?.kill(),
    setNetwork(network) {
      device.network = network;
      appProcess?.dropConnections();
      appProcess?.emit(
        'netInfo.networkStatusDidChange',
        getNetInfoState(device),
      );
    },
    expectText: text =>
      waitUntil(`"${text}"`, () => phone.readScreen().includes(text)),
    expectNoText: text =>
      waitUntil(`no "${text}"`, () => !phone.readScreen().includes(text)),
    async tap(name, role = 'button') {
      const node = await waitForNode(name, ({props}) => props.role === role);
      const touch = {
        identifier: 0,
        target: node.tag,
        pageX: 1,
        pageY: 1,
        timestamp: Date.now(),
      };
      sendUserEvent(node, 'topTouchStart', {
        ...touch,
        touches: [touch],
        changedTouches: [touch],
      });
      sendUserEvent(node, 'topTouchEnd', {
        ...touch,
        touches: [],
        changedTouches: [touch],
      });
    },
    async fill(label, text) {
      const node = await waitForNode(
        label,
        ({type}) => type === 'AndroidTextInput',
      );
      sendUserEvent(node, 'topChange', {
        text,
        eventCount: node.props.mostRecentEventCount + 1,
      });
    },
    async select(fieldLabel, optionLabel) {
      await phone.tap(new RegExp(`^${fieldLabel}:`));
      await phone.tap(optionLabel, 'radio');
    },
    async enterPin(pin) {
      for (const digit of pin) await phone.tap(digit);
    },
    async unlock({pin, name}) {
      await phone.enterPin(pin);
      await phone.expectText(name);
    },
    async submitPassword({mobile, password}) {
      phone.launch();
      await phone.fill('Mobile number', mobile);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
    },
    async signIn(user) {
      await phone.submitPassword(user);
      await phone.unlock(user);
    },
  };
  return phone;
}

/** Gives each test a new Android phone with the release build installed. A logged error fails the test. */
export function setUpPhone() {
  const phone = {} as ReturnType<typeof createPhone>;
  beforeEach(() => {
    Object.assign(phone, createPhone());
  });
  afterEach(() => {
    phone.kill();
    expect(phone.errors).toEqual([]);
  });
  return phone;
}
