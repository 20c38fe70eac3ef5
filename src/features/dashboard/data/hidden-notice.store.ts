import {createUserStore} from '@store/persisted.store';

/** The `expires_at` of the notice that the agent has hidden, which identifies it. */
export const useHiddenNoticeStore = createUserStore<{expiresAt: number | null}>(
  'hidden-notice',
  {expiresAt: null},
);
