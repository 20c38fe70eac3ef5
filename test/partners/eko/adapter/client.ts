import {constants, createHmac, publicEncrypt} from 'node:crypto';

import {z} from 'zod';

export const PARTNER_ID = 'eko';

const LOOKUP_TIMEOUT_MS = 45_000;

const envelopeSchema = z.looseObject({
  status: z.number(),
  data: z.looseObject({}).default({}),
});

export function toRupees(amountPaise) {
  return amountPaise / 100;
}

/** Throws unless `rupees` is a number or its text, so that a missing amount never becomes 0. */
export function toPaise(rupees) {
  return z.int().parse(Math.round(parseFloat(rupees) * 100));
}

export function getUserCode(agent) {
  return agent.partnerCodes[PARTNER_ID];
}

/** Returns `envelope`, or throws if Eko rejected the request. */
export function assertAccepted(envelope) {
  if (envelope.status !== 0)
    throw new Error(`Eko responded with status ${envelope.status}`);
  return envelope;
}

export function createClient({
  baseUrl,
  developerKey,
  accessKey,
  initiatorId,
  aadhaarPublicKey,
}) {
  // Eko accepts each timestamp once.
  let timestamp = 0;

  function buildHeaders() {
    timestamp = Math.max(Date.now(), timestamp + 1);
    return {
      'content-type': 'application/json',
      developer_key: developerKey,
      'secret-key-timestamp': String(timestamp),
      'secret-key': createHmac('sha256', btoa(accessKey))
        .update(String(timestamp))
        .digest('base64'),
    };
  }

  /** Sends one request, and throws on anything but a well-formed envelope. */
  async function sendRequest(
    method,
    path,
    parameters = {},
    signal = AbortSignal.timeout(LOOKUP_TIMEOUT_MS),
  ) {
    const fields = {...parameters, initiator_id: initiatorId};
    const isGet = method === 'GET';
    const query = isGet ? `?${new URLSearchParams(fields)}` : '';
    const response = await fetch(`${baseUrl}${path}${query}`, {
      method,
      signal,
      headers: buildHeaders(),
      body: isGet ? undefined : JSON.stringify(fields),
    });
    if (!response.ok)
      throw new Error(`Eko responded with HTTP ${response.status}`);
    return envelopeSchema.parse(await response.json());
  }

  return {
    sendRequest,

    async fetchList(path, parameters) {
      const envelope = await sendRequest('GET', path, parameters);
      return assertAccepted(envelope).param_attributes.list_elements;
    },

    /** The fields that every AEPS request has. */
    buildAadhaarFields: ({agent, aadhaar, location}) => ({
      user_code: getUserCode(agent),
      latlong: `${location.latitude},${location.longitude}`,
      aadhar: publicEncrypt(
        {key: aadhaarPublicKey, padding: constants.RSA_PKCS1_PADDING},
        Buffer.from(aadhaar),
      ).toString('base64'),
    }),

    async fetchBalance({signal}) {
      const envelope = await sendRequest(
        'GET',
        `/user/account/balance/${initiatorId}`,
        {customer_id_type: 'mobile_number'},
        signal,
      );
      return toPaise(assertAccepted(envelope).data.balance);
    },
  };
}
