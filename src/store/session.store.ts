import {createDeviceStore} from './persisted.store';

export type SignOutReason =
  'session_ended' | 'account_disabled' | 'account_deleted' | 'mobile_claimed';

export type Secret = 'pin' | 'password';

interface SessionState {
  /**
   * `undefined` until known; `null` when signed out. It is saved because Firebase Auth
   * reports its user only after a network request, which can hang for a minute.
   */
  userId: string | null | undefined;
  /** Whether the Firebase session carries the `pin_epoch` claim. */
  isPinVerified: boolean;
  /** True at every start, so a restart asks for the PIN. */
  isLocked: boolean;
  /** End of the server's lock after five wrong PINs. */
  lockedUntil: number | null;
  /** True while the session token is being replaced; listeners are detached meanwhile. */
  isRenewing: boolean;
  lastActiveAt: number;
  /** Why the server ended the last session. */
  signOutReason: SignOutReason | null;
  /** A change that was sent and not confirmed. If the server then ends the session, it was applied. */
  changedSecret: Secret | null;
  /** `changedSecret` was sent while signed out, so the end of a session cannot confirm it. */
  isResetUnconfirmed: boolean;
  /** An account whose deletion was requested. After sign-out, the server is asked for the outcome. */
  closingUserId: string | null;
  /** An account whose mobile can be claimed. If the server ends its session, the server is asked whether it was. */
  claimableUserId: string | null;
}

export const useSessionStore = createDeviceStore<SessionState>(
  'session',
  {
    userId: undefined,
    isPinVerified: false,
    isLocked: true,
    lockedUntil: null,
    isRenewing: false,
    lastActiveAt: 0,
    signOutReason: null,
    changedSecret: null,
    isResetUnconfirmed: false,
    closingUserId: null,
    claimableUserId: null,
  },
  ({
    userId,
    isPinVerified,
    lastActiveAt,
    lockedUntil,
    changedSecret,
    isResetUnconfirmed,
    closingUserId,
    claimableUserId,
  }) => ({
    userId,
    lockedUntil,
    changedSecret,
    isResetUnconfirmed,
    closingUserId,
    claimableUserId,
    isPinVerified,
    lastActiveAt,
  }),
);

export type SessionStage =
  'starting' | 'signed_out' | 'needs_pin' | 'signed_in';

/** The stage selects the navigator, so no screen navigates after sign-in. */
export function useSessionStage(): SessionStage {
  return useSessionStore(({userId, isPinVerified}) => {
    if (userId === undefined) return 'starting';
    if (userId === null) return 'signed_out';
    return isPinVerified ? 'signed_in' : 'needs_pin';
  });
}
