/** The rows of `CALL_TABLE` for the steps that only some partners have. */
export const PARTNER_CALLS = [
  ['getBillSystem', 'verified'],
  [
    'getBillComplaint',
    'verified',
    ({paidBill}) => ({transaction_id: paidBill.id}),
  ],
  [
    'raiseBillComplaint',
    'verified',
    ({paidBill}) => ({
      transaction_id: paidBill.id,
      type: 'paid_twice',
      description: 'Sample complaint',
    }),
  ],
];
