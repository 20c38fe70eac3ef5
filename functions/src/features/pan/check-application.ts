import {isPanApplicationOpen, type PanApplication} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {requeryTransaction} from '@server/money/payments/requery';

import {fetchFeeTransaction, refreshApplication} from './track-applications';

async function fetchOwnApplication(
  {db, caller}: CallContext,
  applicationId: string,
): Promise<PanApplication> {
  const application = (
    await panApplicationsCollection(db).doc(applicationId).get()
  ).data();
  if (application?.user_id !== caller.id) throw new Refusal('not_found');
  return application;
}

/** Re-queries the submission while its outcome is unknown, and the application after that. */
export const checkPanApplication: Handler<'checkPanApplication'> = async (
  context,
  {application_id},
) => {
  const application = await fetchOwnApplication(context, application_id);
  if (!isPanApplicationOpen(application)) return {application};
  if (application.payment_status === 'success')
    return {application: await refreshApplication(context, application)};
  await requeryTransaction(
    context,
    await fetchFeeTransaction(context, application),
  );
  return {application: await fetchOwnApplication(context, application_id)};
};
