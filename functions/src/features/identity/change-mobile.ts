import {formatMaskedNumber, type ParsedInput, type User} from '@contract';
import {recordAudit} from '@server/access/audit';
import {saveAuthUser} from '@server/access/auth-user';
import {assertManages} from '@server/access/authorize';
import type {CallContext, Handler} from '@server/access/handlers';
import {moveMobileClaim} from '@server/access/mobiles';
import {updateUserAndEndSessions} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {countDocuments, fetchExisting} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import {requirePartner, runLookup} from '@server/partners/lookup';

/** The notice is sent first, so the mobile never changes without one. */
async function replaceMobile(
  context: CallContext,
  user: User,
  {mobile, reason}: ParsedInput<'changeMobile'>,
): Promise<void> {
  const holderCount = await countDocuments(
    usersCollection(context.db).where('mobile', '==', mobile),
  );
  if (holderCount > 0) throw new Refusal('mobile_taken', {field: 'mobile'});
  const sms = requirePartner(context.partners.sms);
  await runLookup('sms.sendNotice', () =>
    sms.sendNotice({mobile: user.mobile, purpose: 'mobile_changed'}),
  );

  await updateUserAndEndSessions(context, user.id, async (current, commit) => {
    assertManages(context.caller, current);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'changeMobile',
      user_id: user.id,
      reason,
      details: {masked_mobile: formatMaskedNumber(mobile.slice(-4))},
      previous: {masked_mobile: formatMaskedNumber(current.mobile.slice(-4))},
    });
    return {
      ...(await moveMobileClaim(commit, current, mobile)),
      mobile_verified_at: null,
      recovered_at: commit.now,
    };
  });
}

/** A repeat changes nothing, but completes a first call that failed before it updated the Auth user. */
export const changeMobile: Handler<'changeMobile'> = async (context, input) => {
  const {user_id, mobile} = input;
  const user = await fetchExisting(usersCollection(context.db).doc(user_id));
  assertManages(context.caller, user);
  if (user.role === 'admin') throw new Refusal('forbidden');
  if (mobile !== user.mobile) await replaceMobile(context, user, input);
  await saveAuthUser(context, {id: user_id, mobile}, undefined);
};
