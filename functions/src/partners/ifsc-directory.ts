import bankNamesByCode from 'ifsc/src/banknames.json';
import subletsByPrefix from 'ifsc/src/custom-sublets.json';
import subletsByIfsc from 'ifsc/src/sublet.json';

import type {IfscLookup} from '@contract';

const BANK_CODE_LENGTH = 4;
const BRANCH_CODE_LENGTH = 6;

const BANK_NAMES: Record<string, string> = bankNamesByCode;
const SUBLET_BANK_CODES: Record<string, string> = subletsByIfsc;

/** By bank code. A branch code of digits only is listed as a number. */
type BranchCodes = Record<string, (string | number)[]>;

/** The code of each merged bank, and of the bank that took it over. */
const SUCCESSOR_BANK_CODES: Record<string, string> = {
  ALLA: 'IDIB',
  ANDB: 'UBIN',
  BKDN: 'BARB',
  BMBL: 'SBIN',
  CORP: 'UBIN',
  FSFB: 'AUBL',
  LAVB: 'DBSS',
  ORBC: 'PUNB',
  PMCB: 'UNBA',
  SBBJ: 'SBIN',
  SBHY: 'SBIN',
  SBMY: 'SBIN',
  SBTR: 'SBIN',
  STBP: 'SBIN',
  SYNB: 'CNRB',
  UTBI: 'PUNB',
  VIJB: 'BARB',
  VYSA: 'KKBK',
};

/** The bank that the first four letters of `code` identify, even if it has merged or sponsors other banks. */
export function findBankName(code: string): string | null {
  return BANK_NAMES[code.slice(0, BANK_CODE_LENGTH)] ?? null;
}

/** The code, or else the name, of the rural or co-operative bank to which a sponsor has sublet `ifsc`. */
function findSubletBank(ifsc: string): string | undefined {
  return (
    SUBLET_BANK_CODES[ifsc] ??
    Object.entries(subletsByPrefix).find(([prefix]) =>
      ifsc.startsWith(prefix),
    )?.[1]
  );
}

/** The bank that took over the bank of `ifsc`, or `null` if that bank has not merged. */
export function findSuccessorBankName(ifsc: string): string | null {
  const bank = findSubletBank(ifsc) ?? ifsc.slice(0, BANK_CODE_LENGTH);
  const successorCode = SUCCESSOR_BANK_CODES[bank];
  return successorCode ? findBankName(successorCode) : null;
}

/** The list is 1 MB, so it is evaluated at first use instead of at every cold start. */
async function loadBranchCodes(): Promise<BranchCodes> {
  return (await import('ifsc/src/IFSC.json', {with: {type: 'json'}})).default;
}

/** What the bundled copy of the Reserve Bank's list says about a well-formed `ifsc`. */
export async function lookUpIfsc(ifsc: string): Promise<IfscLookup> {
  const successorName = findSuccessorBankName(ifsc);
  if (successorName) return {bank_name: successorName, status: 'merged'};

  const sponsorCode = ifsc.slice(0, BANK_CODE_LENGTH);
  const bank = findSubletBank(ifsc) ?? sponsorCode;
  const branchCodes = (await loadBranchCodes())[sponsorCode];
  const branchCode = ifsc.slice(-BRANCH_CODE_LENGTH);
  const isListed = branchCodes?.includes(
    /^\d+$/.test(branchCode) ? Number(branchCode) : branchCode,
  );
  return {
    bank_name: BANK_NAMES[bank] ?? (branchCodes ? bank : null),
    status: isListed ? 'listed' : 'unlisted',
  };
}
