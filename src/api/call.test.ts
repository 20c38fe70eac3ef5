import {httpsCallableFromURL} from 'firebase/functions';

import {useSessionStore} from '@store/session.store';

import {callFunction} from './call';
import {queryClient} from './query-client';

jest.mock('firebase/functions', () => ({
  getFunctions: jest.fn(),
  httpsCallableFromURL: jest.fn(),
}));
jest.mock('@services/storage/storage', () => ({
  appStorage: {setItem: jest.fn()},
}));
jest.mock('./firebase', () => ({getCallableUrl: jest.fn()}));
jest.mock('./sign-out', () => ({endSession: jest.fn()}));

afterEach(() => queryClient.clear());

test.each([
  ['enrolment_required', true],
  ['remitter_ekyc_required', false],
  [undefined, false],
])(
  'after an enrolment_required refusal, a query that reloads on %s is invalidated: %s',
  async (reloadOnRefusal, isInvalidated) => {
    useSessionStore.setState({userId: 'agent'});
    const queryKey = ['sample'];
    await queryClient.fetchQuery({
      queryKey,
      queryFn: () => 'result',
      meta: {reloadOnRefusal},
    });
    httpsCallableFromURL.mockReturnValue(() =>
      Promise.reject({details: {reason: 'enrolment_required'}}),
    );

    await callFunction('sendTransfer', {}).catch(() => undefined);

    expect(queryClient.getQueryState(queryKey)).toMatchObject({isInvalidated});
  },
);
