import {normalizeCode, normalizeTyped} from './text';

/** Admits the letter O and zero for each other in the first five characters. */
const IFSC_SHAPE = /^[A-Z][A-Z0]{3}[0O][A-Z\d]{6}$/;
const JOINED_LABEL = /^(?:.*[:#]|IFSC?(?:CODE)?)(?=.{11}$)/;

/** The branch code stays as typed, because real ones contain both O and zero. */
function correctLookalikes(code: string): string {
  return `${code.slice(0, 4).replace(/0/g, 'O')}0${code.slice(5)}`;
}

/** The one IFSC in `text`, found by its shape. Without one, it returns `text` as a code. */
export function extractIfsc(text: string): string {
  const code = normalizeCode(text);
  const unlabelledCode = code.replace(JOINED_LABEL, '');
  if (IFSC_SHAPE.test(unlabelledCode)) return correctLookalikes(unlabelledCode);

  // A word without a digit, such as CORPORATION, is not taken from a longer text.
  const [candidate, otherCandidate] = normalizeTyped(text)
    .toUpperCase()
    .split(/[^A-Z\d]+/)
    .filter(word => IFSC_SHAPE.test(word) && /\d/.test(word));
  return candidate && !otherCandidate ? correctLookalikes(candidate) : code;
}
