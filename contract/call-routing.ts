import type {CallName} from './calls';

/** The region of every function. */
export const FUNCTIONS_REGION = 'asia-south1';

/** For calls that wait on a partner, which may take 180 s to answer. */
export const PARTNER_CALL_TIMEOUT_SECONDS = 240;

export interface FunctionLimits {
  memory: '512MiB' | '1GiB' | '2GiB';
  /** Requests per instance. */
  concurrency: number;
  timeoutSeconds: number;
}

/** Most calls only wait for Firestore. A PIN hash takes 16 MiB, and Node computes four at a time. */
const DEFAULT_LIMITS: FunctionLimits = {
  memory: '512MiB',
  concurrency: 80,
  timeoutSeconds: 60,
};

const PARTNER_LIMITS: FunctionLimits = {
  ...DEFAULT_LIMITS,
  timeoutSeconds: PARTNER_CALL_TIMEOUT_SECONDS,
};

/** Each of these serves many calls, and takes `{name, input}`. */
const ROUTERS = {
  api: PARTNER_LIMITS,
  files: {memory: '2GiB', concurrency: 4, timeoutSeconds: 120},
} satisfies Record<string, FunctionLimits>;

/** Each of these is a function of its own, and takes its input directly. */
const DEDICATED_FUNCTIONS = {
  setPin: DEFAULT_LIMITS,
  verifyPin: DEFAULT_LIMITS,
  sendTransfer: PARTNER_LIMITS,
  aepsTxn: PARTNER_LIMITS,
  matmTxn: PARTNER_LIMITS,
  recharge: PARTNER_LIMITS,
  payBill: PARTNER_LIMITS,
  submitPan: {...PARTNER_LIMITS, memory: '1GiB', concurrency: 8},
  approveTopup: DEFAULT_LIMITS,
  redeemCoupon: DEFAULT_LIMITS,
  deleteAccount: PARTNER_LIMITS,
} satisfies Partial<Record<CallName, FunctionLimits>>;

/** The calls that read or make a file. */
const FILE_CALLS: CallName[] = [
  'comparePartnerReport',
  'getCertificatePdf',
  'getCompanyCsv',
  'getEarningsCsv',
  'getPhoto',
  'getReceiptPdf',
  'getStatementCsvChunk',
  'getStatementPdf',
  'getTdsCsv',
  'previewAgentImport',
  'previewBankStatement',
  'uploadPhoto',
];

/** The calls of `api` that need its whole timeout. */
const SLOW_API_CALLS: CallName[] = [
  'checkBooks',
  'checkPanApplication',
  'decidePayoutName',
  'finishMatmTxn',
  'paySavedBill',
  'rechargeSavedAccount',
  'requestPayout',
];

/** Every deployed callable function. */
export const CALLABLE_FUNCTIONS = {...ROUTERS, ...DEDICATED_FUNCTIONS};
export type FunctionName = keyof typeof CALLABLE_FUNCTIONS;

export function isDedicatedFunction(
  name: string,
): name is keyof typeof DEDICATED_FUNCTIONS {
  return Object.hasOwn(DEDICATED_FUNCTIONS, name);
}

/** The function that serves call `name`. */
export function getFunctionName(name: CallName): FunctionName {
  if (isDedicatedFunction(name)) return name;
  return FILE_CALLS.includes(name) ? 'files' : 'api';
}

/** The `data` that the function of call `name` takes. */
export function buildCallData(name: CallName, input: unknown): unknown {
  return isDedicatedFunction(name) ? input : {name, input};
}

/** The longest that call `name` is expected to run. */
export function getCallTimeoutSeconds(name: CallName): number {
  const functionName = getFunctionName(name);
  const isQuickApiCall =
    functionName === 'api' && !SLOW_API_CALLS.includes(name);
  return isQuickApiCall
    ? DEFAULT_LIMITS.timeoutSeconds
    : CALLABLE_FUNCTIONS[functionName].timeoutSeconds;
}
