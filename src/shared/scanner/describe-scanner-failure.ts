import {i18n} from '@i18n/i18n';
import type {ScannerFailure} from '@services/fingerprint/scanner-problems';

/** The problem and its remedy, with the vendor's code, which the vendor's support asks for. */
export function describeScannerFailure({
  problem,
  code,
}: ScannerFailure): string {
  const message = i18n.t(`scanner.problems.${problem}`);
  return code ? `${message} ${i18n.t('scanner.code', {code})}` : message;
}
