import {generateCode} from '@server/core/crypto';

import {assertAccepted, toPaise, toRupees} from './client';
import {createMoneyPartner, toSubmissionOutcome} from './outcomes';

const BILLS_PATH = '/customer/payment/bbps';

/** The ids that Eko's docs show. Its category list has the rest. */
const CATEGORY_IDS = {broadband: 1, electricity: 8, water: 11};

function toBillerSummary(category, operatorId, name) {
  return {id: `${category}-${operatorId}`, name, category, state: null};
}

function getOperatorId(billerId) {
  return billerId.split('-')[1];
}

function toBillerField({param_label, param_name, param_type, regex}) {
  const field = {
    name: param_label,
    parameter_name: param_name,
    is_numeric: param_type === 'Numeric',
    is_optional: false,
    min_length: null,
    max_length: null,
    pattern: regex,
  };
  if (param_type !== 'List') return field;
  return {
    ...field,
    options: regex.split('|').map(value => ({value, label: value})),
  };
}

function buildBillFields(request) {
  return {
    ...Object.fromEntries(
      request.parameters.map(({name, value}) => [name, value]),
    ),
    phone_operator_code: getOperatorId(request.billerId),
    category: CATEGORY_IDS[request.category],
    confirmation_mobile_no: request.customerMobile,
    sender_name: request.payerName,
    source_ip: request.ipAddress,
  };
}

function buildBillPayload({tid}) {
  return {bill_reference: String(tid)};
}

export function createBills(client) {
  return {
    ...createMoneyPartner(client, buildBillPayload),
    sendsConfirmationSms: true,

    async listBillers(category) {
      if (!CATEGORY_IDS[category]) return [];
      const operators = await client.fetchList(`${BILLS_PATH}/operators`, {
        category: CATEGORY_IDS[category],
      });
      return operators.map(({operator_id, name}) =>
        toBillerSummary(category, operator_id, name),
      );
    },

    async getBiller(billerId) {
      const [category, operatorId] = billerId.split('-');
      if (!CATEGORY_IDS[category]) return null;
      const {status, param_attributes: operator} = await client.sendRequest(
        'GET',
        `${BILLS_PATH}/operator/${operatorId}/parameters`,
      );
      if (status !== 0) return null;
      return {
        ...toBillerSummary(category, operatorId, operator.operator_name),
        fields: operator.list_elements.map(toBillerField),
        fetch_mode: operator.fetchBill ? 'mandatory' : 'unsupported',
        amount_rule: operator.fetchBill ? 'exact' : 'any',
        requires_payer_name: true,
      };
    },

    async fetchBill(request) {
      const fetchReference = `KF${generateCode(14)}`;
      const envelope = await client.sendRequest('GET', `${BILLS_PATH}/bill`, {
        ...buildBillFields(request),
        client_ref_id: fetchReference,
      });
      const {amount, utilitycustomername, billDueDate} =
        assertAccepted(envelope).data;
      const bill = {
        fetchReference,
        isSingleUse: true,
        customerName: utilitycustomername,
        billNumber: null,
        duePaise: toPaise(amount),
        dueDate: billDueDate.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'),
      };
      return {status: 'due', bill};
    },

    async submit(request) {
      const envelope = await client.sendRequest(
        'POST',
        BILLS_PATH,
        {
          ...buildBillFields(request),
          client_ref_id: request.fetchReference ?? request.reference,
          amount: toRupees(request.amountPaise),
          utilitycustomername: request.customerName ?? undefined,
        },
        request.signal,
      );
      return toSubmissionOutcome(envelope, buildBillPayload);
    },
  };
}
