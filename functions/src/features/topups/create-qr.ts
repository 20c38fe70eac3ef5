import {DAY_MS, MINUTE_MS, type TopupQr} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {fetchBusinessSettings} from '@server/db/settings';
import {runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';

import {buildUpiLink} from './upi-link';

const TRACKED_QR_LIFETIME_MS = 30 * MINUTE_MS;

/** Long enough for an admin to read the bank statement after a weekend. */
const UNTRACKED_QR_LIFETIME_MS = 3 * DAY_MS;

/** Builds the QR of request `topupId` and registers it with the collection partner, if one is connected. */
export async function createQr(
  {db, clock, secrets, partners, caller}: CallContext,
  topupId: string,
  amountPaise: number,
): Promise<TopupQr> {
  const {company_name: payeeName, company_upi_address: upiAddress} =
    await fetchBusinessSettings(db);
  if (!upiAddress) throw new Refusal('upi_not_configured');

  const partner = partners.upiCollection;
  const hash = computeKeyedHash(secrets, 'topup-reference', [
    topupId,
    amountPaise,
  ]);
  const reference = `KT${hash.slice(0, 16).toUpperCase()}`;
  const expiresAt =
    clock.now() + (partner ? TRACKED_QR_LIFETIME_MS : UNTRACKED_QR_LIFETIME_MS);
  const registration =
    partner &&
    (await runLookup('upiCollection.registerCollection', () =>
      partner.registerCollection({
        reference,
        agent: toPartnerAgent(caller),
        amountPaise,
        upiAddress,
        expiresAt,
      }),
    ));
  return {
    reference,
    upi_address: upiAddress,
    upi_link:
      registration?.upiLink ??
      buildUpiLink({upiAddress, payeeName, amountPaise, reference}),
    is_tracked: partner !== undefined,
    is_paid: false,
    expires_at: expiresAt,
  };
}
