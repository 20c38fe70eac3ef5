import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@contract';
import {buildStatementFile} from '@dev/seed/sample-files';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';

import {ensureCompanyUpiAddress} from './company-upi';
import {createNetwork} from './network';

export const UTR = '700912345678';
export const OTHER_UTR = '700900000002';
export const AMOUNT_PAISE = 600_000;

/** Gives each test a network, and the steps from its retailer's deposit to the approval. */
export function setUpBankStatements(server) {
  const network = {};
  beforeEach(async () => {
    Object.assign(network, await createNetwork(server));
  });

  const requestDeposit = (utr, payee = 'company', amountPaise = AMOUNT_PAISE) =>
    network.retailer.call('requestTopup', {
      ...buildDepositInput(amountPaise),
      utr,
      payee,
    });

  async function requestQr() {
    await ensureCompanyUpiAddress(server.db);
    return network.retailer.call('requestTopup', {
      client_ref: randomUUID(),
      mode: 'online',
      amount_paise: AMOUNT_PAISE,
    });
  }

  function buildCredit({
    narration = `UPI/${UTR}/note`,
    amountPaise = AMOUNT_PAISE,
    ageDays = 0,
  }) {
    return {narration, amountPaise, at: server.clock.now() - ageDays * DAY_MS};
  }

  const previewCredits = (credits = [{}], manager = network.admin) =>
    manager.call(
      'previewBankStatement',
      buildStatementFile(credits.map(buildCredit)),
    );

  /** Returns the refusal reason of each top-up, or `null` for an approved one. */
  async function approveMatches(topups, manager = network.admin) {
    const {refusals} = await manager.call('approveMatchedTopups', {
      ...buildConfirmation(manager),
      matches: topups.map(({id, credit}) => ({
        topup_id: id,
        credit_id: credit.id,
        utr: credit.reference,
      })),
    });
    return refusals.map(refusal => refusal?.reason ?? null);
  }

  const approveByHand = ({id}, utr) =>
    network.admin.call('approveTopup', {
      ...buildConfirmation(network.admin),
      topup_id: id,
      decision: 'approved',
      utr,
    });

  return {
    network,
    requestDeposit,
    requestQr,
    previewCredits,
    approveMatches,
    approveByHand,
  };
}
