import type {deletionCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';

import {listBlockers} from './blockers';
import {deleteAccount, findRepeatedDeletion} from './delete-account';

export const deletionHandlers: Handlers<typeof deletionCalls> = {
  deleteAccount: {findRepeat: findRepeatedDeletion, handle: deleteAccount},
  listDeletionBlockers: async context => ({
    blockers: await commitAtomically(context, commit =>
      listBlockers(commit, context.caller),
    ),
  }),
};
