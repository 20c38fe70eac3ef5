import {aadhaarSchema} from './identifiers';
import {normalizeTyped} from './text';
import {hasVerhoeffChecksum} from './verhoeff';

/** Groups of digits, with the spaces, line breaks, dashes or dots between them. */
const DIGIT_GROUPS = /\p{Nd}+(?:[\s\p{Pd}\p{Cf}.]+\p{Nd}+)*/gu;

/** The group lengths in which people write an Aadhaar number, a Virtual ID or a card number. */
const LAYOUTS = [
  [4, 4, 4, 4, 3],
  [4, 4, 4, 4],
  [3, 3, 3, 3],
  [4, 4, 4],
  [4, 6, 5],
  [4, 6, 4],
  [4, 8],
  [8, 4],
  [6, 6],
  [8, 8],
  [12],
  [14],
  [15],
  [16],
  [19],
];

/** Diners has 14 digits, American Express 15, and the other networks 16 or 19. */
const CARD_SHAPE = /^(?:3[068]\d{12}|3[47]\d{13}|[2-68]\d{15}|[46]\d{18})$/;

const LABEL_WORDS = [
  '\\b(?:utr|rrn|ref|reference|txn|upi|imps|neft|ack|acknowledge?ment|account|a/c)',
  '\\b(?:transaction|order|consumer) (?:id|no|number)',
  'यूटीआर|संदर्भ|रेफ़?रे?ं?स|खाता',
  '(?:ट्रां\\S+शन|लेन[- ]?देन) (?:id|आईडी|नंबर)',
];
const LABEL_ENDING = '(?:[\\s.:#/=-]|id|no|number|is|आईडी|नंबर|नं|संख्या|है)*$';

/** One in ten other numbers has a valid checksum too, so a number that is labelled as something else is kept. */
const OTHER_NUMBER_LABEL = new RegExp(
  `(?:${LABEL_WORDS.join('|')})${LABEL_ENDING}`,
  'i',
);
const MOBILE_LABEL = new RegExp(
  `(?:\\+|mobile|phone|whatsapp|मोबाइल|फ़?ोन)${LABEL_ENDING}`,
  'i',
);
const MOBILE_WITH_COUNTRY_CODE = /^91[6-9]\d{9}$/;
const MAX_LABEL_LENGTH = 50;

function hasLuhnChecksum(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

function isSensitiveNumber(digits: string, precedingText: string): boolean {
  const label = precedingText.slice(-MAX_LABEL_LENGTH);
  if (OTHER_NUMBER_LABEL.test(label)) return false;
  if (MOBILE_WITH_COUNTRY_CODE.test(digits) && MOBILE_LABEL.test(label))
    return false;

  const isVirtualId = digits.length === 16 && hasVerhoeffChecksum(digits);
  const isCardNumber = CARD_SHAPE.test(digits) && hasLuhnChecksum(digits);
  return isVirtualId || isCardNumber || aadhaarSchema.safeParse(digits).success;
}

/** Masks within one match of `DIGIT_GROUPS`, in which an amount or a date may adjoin the number. */
function maskDigitGroups(text: string, precedingText: string): string {
  // Groups are at even indexes, and their separators at odd ones.
  const parts = text.split(/(\P{Nd}+)/u);
  let result = '';
  while (parts.length > 0) {
    const groups = parts.filter((_, index) => index % 2 === 0);
    const joinDigits = (groupCount: number) =>
      normalizeTyped(groups.slice(0, groupCount).join(''));
    const layout = LAYOUTS.find(
      lengths =>
        lengths.every((length, index) => groups[index]?.length === length) &&
        isSensitiveNumber(joinDigits(lengths.length), precedingText + result),
    );
    if (layout) {
      parts.splice(
        0,
        layout.length * 2 - 1,
        `XXXX XXXX ${joinDigits(layout.length).slice(-4)}`,
      );
    }
    result += parts.splice(0, 2).join('');
  }
  return result;
}

/** Replaces each Aadhaar number, Virtual ID and card number in `text` with its last four digits, so that none is stored. */
export function maskSensitiveNumbers(text: string): string {
  return text.replace(DIGIT_GROUPS, (match, offset: number) =>
    maskDigitGroups(match, text.slice(0, offset)),
  );
}
