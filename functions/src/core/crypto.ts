import {createHmac, randomInt} from 'node:crypto';

import type {Secrets} from './dependencies';

/** Without 0, 1, I, L and O, which people misread on a slip. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** HMAC-SHA-256 of `values` in hex. `domain` separates the uses of the one key. */
export function computeKeyedHash(
  secrets: Secrets,
  domain: string,
  values: unknown,
): string {
  return createHmac('sha256', secrets.getHashKey())
    .update(JSON.stringify([domain, values]))
    .digest('hex');
}

/** A cryptographically random code of `length` characters. */
export function generateCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}
