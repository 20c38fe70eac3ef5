import {buildTransferInput} from '@dev/seed/transfer.seed';

import {buildEkycInput, SAMPLE_PERSONAL_DETAILS} from '../ekyc-inputs';

function buildRemitterEkycInput({remitter}) {
  return {
    ...buildEkycInput(),
    remitter_id: remitter.id,
    details: SAMPLE_PERSONAL_DETAILS,
  };
}

/** A transfer whose refund is held, and an OTP that the stand-in accepts for each step. */
export async function createPartnerRecords(server, owner, beneficiary) {
  await server.setPartnerSwitch(
    owner,
    'next_transfer_outcome',
    'refund_pending',
  );
  const {transaction} = await owner.call(
    'sendTransfer',
    buildTransferInput(owner, beneficiary.id, 20_000),
  );
  const {otp_reference} = await owner.call(
    'sendAgentEkycOtp',
    buildEkycInput(),
  );
  return {
    heldRefund: transaction,
    partnerOtp: {otp_reference, otp: await server.readOtp(owner.mobile)},
  };
}

/** The rows of `CALL_TABLE` for the steps that only some partners have. */
export const PARTNER_CALLS = [
  ['enrolAgent', 'agents', () => SAMPLE_PERSONAL_DETAILS],
  ['sendAgentEkycOtp', 'agents', buildEkycInput],
  [
    'verifyAgentEkycOtp',
    'agents',
    ({partnerOtp}) => ({...buildEkycInput(), ...partnerOtp}),
  ],
  [
    'completeAgentEkyc',
    'agents',
    () => ({...buildEkycInput(), ekyc_reference: 'SAMPLE'}),
  ],
  ['startRemitterEkyc', 'agents', buildRemitterEkycInput],
  [
    'confirmRemitterEkyc',
    'agents',
    ({remitter, partnerOtp}) => ({remitter_id: remitter.id, ...partnerOtp}),
  ],
  [
    'sendRefundOtp',
    'verified',
    ({heldRefund}) => ({transaction_id: heldRefund.id}),
  ],
  [
    'confirmRefund',
    'verified',
    ({heldRefund, partnerOtp}) => ({
      transaction_id: heldRefund.id,
      ...partnerOtp,
    }),
  ],
  ['dismissPartnerAlert', 'admins', () => ({partner_id: 'sample-bank'})],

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
