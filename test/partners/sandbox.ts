/** The only file to edit when connecting a partner. See docs/partners.md. */
import {randomUUID} from 'node:crypto';

import {createSampleCapture} from '@dev/devices/sample-capture';
import {SAMPLE_CARD} from '@dev/devices/sample-card';
import {setPartnerStatus} from '@dev/partners/network';
import {readLatestOtp} from '@dev/partners/sms';
import {setPartnerSwitch} from '@dev/partners/switches';
import {SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {createDevDependencies} from '@dev/server/dependencies';

const {db, partners} = createDevDependencies({
  projectId: `demo-${randomUUID().slice(0, 13)}`,
});
const AGENT_ID = 'sample-agent';
const {applicant, documents} = buildPanInput('');

export const sandbox = {
  /** Your `Partners`. The tests of an absent partner are skipped. */
  partners,

  // Data that the partner's sandbox accepts.
  agent: {
    id: AGENT_ID,
    name: 'Sample Agent',
    shop_name: 'Sample Seva Kendra',
    mobile: '7123456789',
    pan: 'ABCPD1234Z',
    state: 'MH',
    /** By `EnrolmentPartner` id. Enrol this agent, and complete the customer's eKYC, beforehand. */
    partnerCodes: {'sample-bank': 'SAMPLE'},
  },
  origin: {
    ipAddress: '192.0.2.1',
    location: {latitude: 18.52, longitude: 73.85},
    device: {
      id: 'sample',
      model: 'Sample',
      os: 'Android 14',
      app_version: '1.0.0',
    },
  },
  amountPaise: 29_900,
  customer: {name: 'Sample Customer', mobile: '8123456789'},
  customerAepsAccount: {aadhaar: SAMPLE_AADHAAR, bankId: '607094'},
  agentAepsAccount: {aadhaar: SAMPLE_AADHAAR, bankId: '607094'},
  card: SAMPLE_CARD,
  idDocument: {
    type: 'aadhaar',
    number: SAMPLE_AADHAAR,
    birth_date: '1990-08-15',
    address: '1 Sample Street, Pune',
  },
  beneficiary: {
    name: 'Sample Holder',
    mobile: '8200000001',
    accountNo: '000123456789',
    ifsc: 'SBIN0001234',
  },
  payoutAccount: {
    holderName: 'SAMPLE AGENT',
    accountNo: '000011117788',
    ifsc: 'SBIN0001234',
  },
  prepaidSubscriber: {
    service: 'recharge',
    number: '8123456789',
    operatorId: 'jio',
    circleId: 'maharashtra',
  },
  dthSubscriber: {
    service: 'dth',
    number: '01234567890',
    operatorId: 'dish-tv',
    circleId: null,
  },
  /** It must have a bill due at each fetch. */
  billAccount: {
    billerId: 'electricity-1',
    category: 'electricity',
    parameters: [{name: 'Consumer No.', value: '000123456789'}],
  },
  panApplication: {applicant, documents, correction: null},
  upiAddress: 'sample@example',

  /** A fresh `PidData` XML. */
  captureFingerprint: async () => createSampleCapture(),
  /** Used only if `aeps_iris` is declared. */
  captureIris: async () => createSampleCapture(),
  /** Makes the partner decline the next money request of `partnerName` for `reason`. */
  declineNextRequest: (partnerName, reason) =>
    setPartnerSwitch(db, `next_${partnerName}_outcome`, reason, AGENT_ID),
  /** Lets the next money request of `partnerName` reach the partner, and drops its response. */
  dropNextResponse: partnerName =>
    setPartnerSwitch(
      db,
      `next_${partnerName}_outcome`,
      'timeout_after',
      AGENT_ID,
    ),
  payCollection: reference => setPartnerStatus(db, reference, 'success'),
  /** Resolves once the latest SMS to `mobile` has arrived. */
  readDeliveredOtp: mobile => readLatestOtp(db, mobile),
  /** Runs before each test file. The stand-in declares every step, so that all are tested. */
  async setUp() {
    await setPartnerSwitch(db, 'partner_steps', 'all', AGENT_ID);
    await setPartnerSwitch(db, 'partner_onboarding', 'all', AGENT_ID);
  },
  tearDown: () => db.terminate(),
};
