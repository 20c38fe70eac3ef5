import {MINUTE_MS, type Transaction} from '@contract';

/** Earlier mismatches count for this long: about one visit to the counter. */
const VISIT_WINDOW_MS = 15 * MINUTE_MS;

function isFingerprintMismatch({failure, biometric}: Transaction): boolean {
  return failure?.reason === 'fingerprint_mismatch' && biometric !== 'iris';
}

/** The advice for `mismatch`, given the same customer's earlier attempts in `history`. */
export function selectMismatchAdvice(
  mismatch: Transaction,
  history: Transaction[],
): 'first' | 'second' | 'repeated' | 'iris' {
  if (mismatch.biometric === 'iris') return 'iris';
  const earlierCount = history.filter(attempt => {
    const ageMs = mismatch.created_at - attempt.created_at;
    return (
      isFingerprintMismatch(attempt) &&
      attempt.customer_ref === mismatch.customer_ref &&
      ageMs > 0 &&
      ageMs < VISIT_WINDOW_MS
    );
  }).length;
  if (earlierCount === 0) return 'first';
  return earlierCount === 1 ? 'second' : 'repeated';
}
