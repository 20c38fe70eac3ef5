import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  DEFAULT_BUSINESS_SETTINGS,
  flattenSettings,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {settingsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';

/** Returns the settings from before the change. */
async function writeSettings(
  commit: Commit,
  buildChanges: (current: BusinessSettings) => Partial<BusinessSettings>,
): Promise<BusinessSettings> {
  const ref = settingsCollection(commit.db).doc(BUSINESS_SETTINGS_ID);
  const current = {...DEFAULT_BUSINESS_SETTINGS, ...(await commit.get(ref))};
  commit.set(ref, {...current, ...buildChanges(current)});
  return current;
}

export const updateSettings: Handler<'updateSettings'> = async (
  context,
  {changes},
) => {
  if (Object.keys(changes).length === 0) return;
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
  {service, is_paused},
) =>
  commitAtomically(context, async commit => {
    const previous = await writeSettings(commit, ({paused_services}) => {
      const others = paused_services.filter(paused => paused !== service);
      return {paused_services: is_paused ? [...others, service] : others};
    });
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setServicePaused',
      target_id: BUSINESS_SETTINGS_ID,
      details: {service, is_paused},
      previous: {is_paused: previous.paused_services.includes(service)},
    });
  });
