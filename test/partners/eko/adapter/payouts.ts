import {assertAccepted, getUserCode, toRupees} from './client';
import {createMoneyPartner, toSubmissionOutcome} from './outcomes';

const SETTLEMENT_PATH = '/user/payment/aeps/settlement';
const SETTLEMENT_SERVICE_CODE = 39;
const IMPS_MODE = 5;
const SERVICE_ALREADY_ACTIVE = 1295;

async function activateSettlement(client, {agent, signal}) {
  const envelope = await client.sendRequest(
    'PUT',
    `/admin/network/agent/${getUserCode(agent)}/service/${SETTLEMENT_SERVICE_CODE}/activate`,
    {},
    signal,
  );
  if (envelope.status !== SERVICE_ALREADY_ACTIVE) assertAccepted(envelope);
}

async function fetchBankId(client, ifsc) {
  const banks = await client.fetchList('/tools/reference/banks');
  return banks
    .find(({value}) => ifsc.startsWith(value))
    ?.dependent_params.find(({name}) => name === 'bank_id').value;
}

/** Eko's id of the payout's account, which is added if it is new; `undefined` if Eko rejects it. */
async function ensureRecipient(client, {agent, account, signal}) {
  const {accountNo, ifsc} = account;
  const user_code = getUserCode(agent);
  const listed = await client.sendRequest(
    'GET',
    `${SETTLEMENT_PATH}/accounts`,
    {user_code},
    signal,
  );
  const recipient = assertAccepted(listed).data.fund_transfer_list.find(
    candidate => candidate.account === accountNo && candidate.ifsc === ifsc,
  );
  if (recipient) return recipient.recipient_id;

  const {data} = await client.sendRequest(
    'POST',
    `${SETTLEMENT_PATH}/account`,
    {
      user_code,
      account: accountNo,
      ifsc,
      bank_id: await fetchBankId(client, ifsc),
      service_code: SETTLEMENT_SERVICE_CODE,
    },
    signal,
  );
  return data.recipient_id;
}

export function createPayouts(client) {
  return {
    ...createMoneyPartner(client),
    requiresWholeRupees: true,
    async submit(request) {
      const user_code = getUserCode(request.agent);
      if (!user_code) return {status: 'failed', reason: 'declined'};
      await activateSettlement(client, request);
      const recipient_id = await ensureRecipient(client, request);
      if (!recipient_id) return {status: 'failed', reason: 'account_invalid'};

      const envelope = await client.sendRequest(
        'POST',
        SETTLEMENT_PATH,
        {
          user_code,
          recipient_id,
          client_ref_id: request.reference,
          amount: toRupees(request.amountPaise),
          payment_mode: IMPS_MODE,
        },
        request.signal,
      );
      return toSubmissionOutcome(envelope);
    },
  };
}
