const ASCENDING_DIGITS = '01234567890';
const DESCENDING_DIGITS = '09876543210';

/** One repeated digit, or a run. It applies only when a PIN is chosen, so existing PINs keep working. */
export function isGuessablePin(pin: string): boolean {
  return (
    /^(\d)\1+$/.test(pin) ||
    ASCENDING_DIGITS.includes(pin) ||
    DESCENDING_DIGITS.includes(pin)
  );
}
