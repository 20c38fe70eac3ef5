/** Rows of `CALL_TABLE` for holds, instant payouts and the evening sweep. */
export const PAYOUT_CALLS = [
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
