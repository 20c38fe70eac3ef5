import type {Party} from '@contract';
import {i18n} from '@i18n/i18n';

/** A `null` party has deleted their account. */
export function getPartyName(party: Party | null): string {
  return party?.name ?? i18n.t('downline.deletedName');
}

/** The person and the shop, on one line. */
export function formatParty(party: Party | null): string {
  return [getPartyName(party), party?.shop_name].filter(Boolean).join(' · ');
}
