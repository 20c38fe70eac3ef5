import {buildList, buildRejection, buildSuccess} from './state';

export const BANK = {
  label: 'State Bank of India',
  value: 'SBIN',
  dependent_params: [{name: 'bank_id', value: 108}],
};

export const TOOL_ROUTES = [
  ['get /tools/reference/banks', [], () => buildList(398, [BANK])],
  [
    'get /tools/reference/transaction',
    ['client_ref_id'],
    (state, fields) => {
      const transaction = state.transactions.find(
        ({client_ref_id}) => client_ref_id === fields.client_ref_id,
      );
      return transaction
        ? buildSuccess(70, transaction)
        : buildRejection(1, {response_status_id: 463});
    },
  ],
  [
    'post /tools/kyc/bank-account/sync',
    ['bank_account', 'ifsc'],
    () => buildSuccess(0, {name_at_bank: 'SAMPLE AGENT'}),
  ],
  [
    'get /user/account/balance/:customer_id',
    ['customer_id_type'],
    // Eko writes a large balance with an exponent.
    ({balance}) => buildSuccess(1, {balance: balance.toExponential()}),
  ],
];
