import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  flattenSettings,
  HOUR_MS,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  getBusinessSettingsRef,
  readBusinessSettings,
} from '@server/db/settings';
import {checkAccountName} from '@server/partners/bank-accounts';
import {lookUpIfsc} from '@server/partners/ifsc-directory';

/** Returns the settings from before the change. */
async function writeSettings(
  commit: Commit,
  buildChanges: (current: BusinessSettings) => Partial<BusinessSettings>,
): Promise<BusinessSettings> {
  const ref = getBusinessSettingsRef(commit.db);
  const current = await readBusinessSettings(commit);
  commit.set(ref, {...current, ...buildChanges(current)});
  return current;
}

/** The bundled list lags, so a branch that it lacks is accepted if the bank knows the account. */
async function assertBranchExists(
  context: CallContext,
  {account_no, ifsc}: NonNullable<BusinessSettings['company_bank_account']>,
): Promise<void> {
  if ((await lookUpIfsc(ifsc)).status === 'listed') return;
  await checkAccountName(context, context.caller, {
    accountNo: account_no,
    ifsc,
  });
}

export const updateSettings: Handler<'updateSettings'> = async (
  context,
  {changes},
) => {
  if (Object.keys(changes).length === 0) return;
  if (changes.company_bank_account)
    await assertBranchExists(context, changes.company_bank_account);
  await commitAtomically(context, async commit => {
    const previous = await writeSettings(commit, () => changes);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'updateSettings',
      target_id: BUSINESS_SETTINGS_ID,
      details: flattenSettings(changes),
      previous: flattenSettings(previous),
    });
  });
};

export const setServicePaused: Handler<'setServicePaused'> = (
  context,
  {service, is_paused, reason = null},
) =>
  commitAtomically(context, async commit => {
    const previous = await writeSettings(commit, current => {
      const others = current.paused_services.filter(
        paused => paused !== service,
      );
      const reasons = Object.fromEntries(
        Object.entries(current.pause_reasons).filter(
          ([paused]) => paused !== service,
        ),
      );
      if (is_paused && reason) reasons[service] = reason;
      return {
        paused_services: is_paused ? [...others, service] : others,
        pause_reasons: reasons,
      };
    });
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setServicePaused',
      target_id: BUSINESS_SETTINGS_ID,
      reason,
      details: {service, is_paused},
      previous: {is_paused: previous.paused_services.includes(service)},
    });
  });

export const setNotice: Handler<'setNotice'> = (context, input) =>
  commitAtomically(context, async commit => {
    const notice = input.notice && {
      text: input.notice.text,
      expires_at: commit.now + input.notice.valid_hour_count * HOUR_MS,
    };
    const previous = await writeSettings(commit, () => ({notice}));
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setNotice',
      target_id: BUSINESS_SETTINGS_ID,
      details: notice
        ? {notice: notice.text, expires_at: notice.expires_at}
        : {notice: null},
      previous: {notice: previous.notice?.text ?? null},
    });
  });
