import type {deletionCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {deletionsCollection} from '@server/db/identity.collections';

import {listBlockers} from './blockers';
import {reopenAccount} from './close-account';
import {deleteAccount, findRepeatedDeletion} from './delete-account';
import {listWarnings} from './warnings';

export const deletionHandlers: Handlers<typeof deletionCalls> = {
  deleteAccount: {findRepeat: findRepeatedDeletion, handle: deleteAccount},
  listDeletionBlockers: async context => ({
    blockers: await commitAtomically(context, commit =>
      listBlockers(commit, context.caller),
    ),
    warnings: await listWarnings(context, context.caller.id),
  }),
  cancelDeletion: context =>
    commitAtomically(context, commit =>
      reopenAccount(commit, context.caller.id, null),
    ),
  async getDeletionStatus({db}, {user_id}) {
    const deletion = (await deletionsCollection(db).doc(user_id).get()).data();
    return {
      is_deleted: deletion !== undefined && deletion.stage !== 'closing',
      is_mobile_claimed: deletion?.client_ref === null,
    };
  },
};
