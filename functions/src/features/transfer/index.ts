import type {transferCalls, transferStepCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {lookUpIfsc} from '@server/partners/ifsc-directory';

import {
  addBeneficiary,
  checkBeneficiaryName,
  deleteBeneficiary,
} from './beneficiaries';
import {confirmRefund, sendRefundOtp} from './refunds';
import {confirmRemitterEkyc, startRemitterEkyc} from './remitter-ekyc';
import {getRemitterMobile} from './remitter-mobile';
import {lookUpRemitter, sendRemitterOtp, verifyRemitter} from './remitters';
import {sendTransfer} from './send-transfer';
import {sendTransferOtp} from './transfer-otp';

export const transferHandlers: Handlers<
  typeof transferCalls & typeof transferStepCalls
> = {
  lookUpRemitter,
  sendRemitterOtp,
  verifyRemitter,
  getRemitterMobile,
  lookUpIfsc: (_context, {ifsc}) => lookUpIfsc(ifsc),
  checkBeneficiaryName,
  addBeneficiary,
  deleteBeneficiary,
  sendTransferOtp,
  sendTransfer,
  startRemitterEkyc,
  confirmRemitterEkyc,
  sendRefundOtp,
  confirmRefund,
};
