import {computeBillFee, isEnquiryService} from '@contract';

import {buildMoneyRequest} from './conformance';
import {sandbox} from './sandbox';

const {agent, customer, origin, partners} = sandbox;

export const fetchRequiredSteps = () =>
  partners.banking.getRequiredSteps(agent.id);

export async function prepareAepsRequest(service) {
  return {
    ...buildMoneyRequest(),
    ...origin,
    ...sandbox.customerAepsAccount,
    amountPaise: isEnquiryService(service) ? 0 : sandbox.amountPaise,
    service,
    biometric: 'fingerprint',
    pidXml: await sandbox.captureFingerprint(),
    customerMobile: customer.mobile,
    otpReference: null,
  };
}

export async function registerRemitter() {
  const steps = await fetchRequiredSteps();
  return partners.banking.transfers.registerRemitter({
    agent,
    remitter: customer,
    idDocument: steps.remitter_id_document ? sandbox.idDocument : null,
  });
}

export function addBeneficiary() {
  return partners.banking.transfers.addBeneficiary({
    agent,
    remitter: customer,
    beneficiary: sandbox.beneficiary,
  });
}

export async function prepareTransferRequest() {
  const {transfers} = partners.banking;
  await registerRemitter();
  const request = {
    ...buildMoneyRequest(),
    ...origin,
    remitter: customer,
    beneficiary: {...sandbox.beneficiary, ...(await addBeneficiary())},
    mode: 'IMPS',
    otp: null,
  };
  const steps = await fetchRequiredSteps();
  if (!steps.transfer_otp || !transfers.sendTransferOtp) return request;

  const {otpReference} = await transfers.sendTransferOtp(request);
  const code = await sandbox.readDeliveredOtp(customer.mobile);
  return {...request, otp: {code, reference: otpReference}};
}

export function buildBillRequest() {
  return {
    ...sandbox.billAccount,
    agent,
    ipAddress: origin.ipAddress,
    payerName: customer.name,
    customerMobile: customer.mobile,
  };
}

export async function prepareBillPaymentRequest() {
  const biller = await partners.bills.getBiller(sandbox.billAccount.billerId);
  const {bill} = await partners.bills.fetchBill(buildBillRequest());
  return {
    ...buildMoneyRequest(),
    ...buildBillRequest(),
    amountPaise: bill.duePaise,
    fetchReference: bill.fetchReference,
    customerName: bill.customerName,
    feePaise: computeBillFee(biller, bill.duePaise),
  };
}

export function buildPanRequest() {
  return {...buildMoneyRequest(), ...sandbox.panApplication};
}
