/** Rows of `CALL_TABLE` for holds, instant payouts and the evening sweep. */
export const PAYOUT_CALLS = [
  ['getPayoutTerms', 'verified'],
  [
    'cancelPayout',
    'verified',
    ({unclaimedPayout}) => ({payout_id: unclaimedPayout.id}),
  ],
  ['checkPayout', 'verified', ({stuckPayout}) => ({payout_id: stuckPayout.id})],
  [
    'setSweep',
    'verified',
    ({owner}) => ({pin: owner.pin, rule: {hour: 20, keep_paise: 500_000}}),
  ],
  [
    'getPayoutHolder',
    'admins',
    ({unclaimedPayout}) => ({payout_id: unclaimedPayout.id}),
  ],
  [
    'decidePayoutName',
    'admins',
    ({admin, unclaimedPayout}) => ({
      pin: admin.pin,
      payout_id: unclaimedPayout.id,
      expected_status: 'unconfirmed',
      decision: 'rejected',
    }),
  ],
  [
    'resolvePayoutReview',
    'admins',
    ({admin, stuckPayout}) => ({
      pin: admin.pin,
      payout_id: stuckPayout.id,
      expected_status: 'sending',
      resolution: 'mark_failed',
      reason: 'Sample reason',
    }),
  ],
  [
    'setAgentHold',
    'admins',
    ({admin, owner}) => ({
      pin: admin.pin,
      user_id: owner.id,
      is_on_hold: true,
      reason: 'Sample reason',
    }),
  ],
];
