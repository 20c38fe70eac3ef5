/** What the simulated admin sets. It is low, so that some payouts exceed it. */
export const INSTANT_PAYOUT_LIMIT_PAISE = 600_000;

/** What the simulation requested of Move to bank. */
export class Payouts {
  /** `{userId, amountPaise}` by payout id. */
  requests = new Map();
  /** The agents whose bank account is in their exact name. No other's payout may reach a partner. */
  ownAccountUserIds = new Set();

  addRequest(userId, clientRef, amountPaise) {
    this.requests.set(`${userId}_payout_${clientRef}`, {userId, amountPaise});
  }

  /** A movement for each request that a partner's record shows as paid. */
  listInstantMovements(partnerRecords, storedPayouts) {
    return storedPayouts.flatMap(({id, reference}) => {
      const request = this.requests.get(id);
      const record = partnerRecords.get(reference);
      if (!request || record?.status !== 'success') return [];
      return {
        id,
        cause: 'payout',
        from: `agent:${request.userId}`,
        to: `partner:${record.partnerId}`,
        amountPaise: request.amountPaise,
      };
    });
  }
}
