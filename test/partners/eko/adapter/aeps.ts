import {assertAccepted, toPaise, toRupees} from './client';
import {KYC_PATH} from './enrolment';
import {createMoneyPartner, toSubmissionOutcome} from './outcomes';

const AEPS_PATH = '/customer/collection/aeps-fingpay';

/** The first is spelled as in Eko's API. */
const PATHS_BY_SERVICE = {
  aeps_cw: 'cash-withdrawl',
  aeps_be: 'balance-enquiry',
  aeps_ms: 'mini-statement',
};

const ENQUIRY_SUCCESS_TYPES = [1466, 1527];

function toAccountData({customer_balance, mini_statement_list = []}) {
  return {
    balance_paise: customer_balance ? toPaise(customer_balance) : null,
    statement_rows: mini_statement_list.map(row => ({
      date: row.date,
      type: row.txnType === 'Dr' ? 'debit' : 'credit',
      amount_paise: toPaise(row.amount),
      narration: row.narration,
    })),
    statement_lines: [],
  };
}

export function createAeps(client) {
  return {
    ...createMoneyPartner(client),

    async listBanks() {
      const banks = await client.fetchList('/tools/reference/banks');
      return banks.map(({value, label}) => ({id: value, name: label}));
    },

    async verifyAgent(request) {
      const {status, data} = await client.sendRequest(
        'PUT',
        `${KYC_PATH}/biometric/daily`,
        {
          ...client.buildAadhaarFields(request),
          customer_id: request.agent.mobile,
          piddata: request.pidXml,
          bank_code: request.bankId,
        },
      );
      return {
        isVerified: status === 0,
        needsEkyc: /bank ekyc/i.test(data.reason),
      };
    },

    async sendCustomerOtp(request) {
      const envelope = await client.sendRequest(
        'POST',
        `${AEPS_PATH}/cash-withdrawal/otp/${request.customerMobile}`,
        {
          ...client.buildAadhaarFields(request),
          bank_code: request.bankId,
          amount: toRupees(request.amountPaise),
        },
      );
      return {otpReference: assertAccepted(envelope).data.fp_transaction_id};
    },

    async submit(request) {
      const envelope = await client.sendRequest(
        'POST',
        `${AEPS_PATH}/${PATHS_BY_SERVICE[request.service]}/${request.customerMobile}`,
        {
          ...client.buildAadhaarFields(request),
          client_ref_id: request.reference,
          bank_code: request.bankId,
          piddata: request.pidXml,
          amount: toRupees(request.amountPaise) || undefined,
          txn_otp_request_id: request.otpReference ?? undefined,
        },
        request.signal,
      );
      const outcome = toSubmissionOutcome(envelope);
      // A decline also has `customer_balance`, as 0.
      if (envelope.status !== 0) return outcome;

      const account = toAccountData(envelope.data);
      if (!ENQUIRY_SUCCESS_TYPES.includes(envelope.response_type_id))
        return {...outcome, account};
      // An enquiry has no `tx_status`.
      return {status: 'success', providerRef: envelope.data.tid, account};
    },
  };
}
