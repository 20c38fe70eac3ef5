import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

import {computeKeyedHash} from './crypto';
import type {Secrets} from './dependencies';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const CIPHER_OPTIONS = {authTagLength: 16};

/** Each field is base64. */
export interface EncryptedText {
  iv: string;
  ciphertext: string;
  auth_tag: string;
}

function deriveKey(secrets: Secrets): Buffer {
  return Buffer.from(
    computeKeyedHash(secrets, 'encryption-key', ALGORITHM),
    'hex',
  );
}

/** For a value that the server must read back, and a copy of the database must not reveal. */
export function encryptText(secrets: Secrets, text: string): EncryptedText {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(
    ALGORITHM,
    deriveKey(secrets),
    iv,
    CIPHER_OPTIONS,
  );
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
  return {
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    auth_tag: cipher.getAuthTag().toString('base64'),
  };
}

export function decryptText(
  secrets: Secrets,
  {iv, ciphertext, auth_tag}: EncryptedText,
): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(secrets),
    Buffer.from(iv, 'base64'),
    CIPHER_OPTIONS,
  );
  decipher.setAuthTag(Buffer.from(auth_tag, 'base64'));
  return Buffer.concat([
    decipher.update(ciphertext, 'base64'),
    decipher.final(),
  ]).toString();
}
