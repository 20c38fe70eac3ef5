import type {PartnerEnrolment} from '@contract';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {requirePartner} from '@server/partners/lookup';

import type {CallContext} from './handlers';

/** Applies `changes` to the caller's enrolment at the current banking partner. */
export function updateEnrolment(
  context: CallContext,
  changes: PartnerEnrolment,
): Promise<void> {
  const {id} = requirePartner(context.partners.banking?.enrolment);
  const ref = usersCollection(context.db).doc(context.caller.id);
  return commitAtomically(context, async commit => {
    const {enrolments} = await commit.getExisting(ref);
    commit.update(ref, {
      enrolments: {...enrolments, [id]: {...enrolments?.[id], ...changes}},
    });
  });
}
