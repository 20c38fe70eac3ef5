import {initializeTranslations} from '@i18n/i18n';
import {describeError} from '@shared/errors/describeError';
import {useSessionStore} from '@store/session.store';

import {callFunction} from './call';
import {changePassword, changePin, resetPassword} from './change-secret';
import {deleteAccount} from './delete-account';
import {RequestError} from './errors';
import {signInWithPassword} from './sign-in';

jest.mock('@services/storage/storage', () => ({
  appStorage: {setItem: jest.fn()},
}));
jest.mock('./call', () => ({callFunction: jest.fn()}));
jest.mock('./password-proof', () => ({createPasswordProof: jest.fn()}));
jest.mock('./sign-out', () => ({endSession: jest.fn()}));
jest.mock('./sign-in', () => ({
  isSignedIn: () => true,
  renewSession: requestToken => requestToken(),
  signInWithPassword: jest.fn(),
}));

const NO_REPLY = new RequestError('unreachable');
const sendPinChange = () => changePin(() => Promise.reject(NO_REPLY));

beforeAll(() => {
  initializeTranslations();
});

beforeEach(() => {
  useSessionStore.setState(useSessionStore.getInitialState());
  callFunction.mockRejectedValue(NO_REPLY);
  signInWithPassword.mockRejectedValue(NO_REPLY);
});

test.each([
  ['Change PIN', sendPinChange, 'PIN may have changed'],
  [
    'Change password',
    () => changePassword('old', 'new'),
    'password may have changed',
  ],
  ['Forgot password', () => resetPassword({}), 'password may have changed'],
  ['Delete', () => deleteAccount('user', {}), 'may already be deleted'],
])(
  '%s is unconfirmed if its check also gets no reply',
  async (_name, sendChange, expected) => {
    expect(await sendChange().catch(describeError)).toContain(expected);
  },
);

test('a lost change stays recorded after a check finds it not yet applied', async () => {
  callFunction.mockResolvedValue({has_pin: true});
  await expect(sendPinChange()).rejects.toMatchObject({outcome: 'unchanged'});
  expect(useSessionStore.getState().changedSecret).toBe('pin');
});
