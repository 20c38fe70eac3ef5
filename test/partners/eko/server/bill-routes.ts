import {buildList, buildRejection, buildSuccess, TX_STATUS} from './state';

const BILLS_PATH = '/customer/payment/bbps';
const OPERATOR = {operator_id: 53, name: 'Sample Power', operator_category: 8};
const PARAMETERS = [
  {
    param_label: 'Zone',
    param_name: 'zone_code',
    param_type: 'List',
    regex: 'N1|S2',
  },
  {
    param_label: 'Consumer Number',
    param_name: 'utility_acc_no',
    param_type: 'Numeric',
    regex: '^[0-9]{10}$',
  },
];
const BILL_FIELDS = [
  'phone_operator_code',
  'confirmation_mobile_no',
  'sender_name',
  'category',
  'client_ref_id',
  'source_ip',
  ...PARAMETERS.map(({param_name}) => param_name),
];

function payBill(state, fields) {
  const bill = state.billsByReference.get(fields.client_ref_id);
  if (fields.amount !== Number(bill?.amount)) {
    const {tid} = state.addTransaction(fields, TX_STATUS.failed);
    return buildRejection(208, {data: {tid}});
  }
  if (fields.amount > state.balance) return buildRejection(347);
  return buildSuccess(333, state.addTransaction(fields));
}

export const BILL_ROUTES = [
  [`get ${BILLS_PATH}/operators`, [], () => buildList(2461, [OPERATOR])],
  [
    `get ${BILLS_PATH}/operator/${OPERATOR.operator_id}/parameters`,
    [],
    () =>
      buildList(2463, PARAMETERS, {operator_name: OPERATOR.name, fetchBill: 1}),
  ],
  [
    `get ${BILLS_PATH}/bill`,
    BILL_FIELDS,
    (state, {client_ref_id}) => {
      const bill = {
        amount: '842.55',
        utilitycustomername: 'Sample Customer',
        billDueDate: '20270320',
      };
      state.billsByReference.set(client_ref_id, bill);
      return buildSuccess(1052, bill);
    },
  ],
  [
    `post ${BILLS_PATH}`,
    [...BILL_FIELDS, 'amount', 'utilitycustomername'],
    payBill,
  ],
];
