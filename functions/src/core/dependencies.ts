import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

import type {Partners} from '@server/partners/partners';

import type {KeyedQueue} from './keyed-queue';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Secrets {
  /** The server-only key of PIN hashes, OTP hashes and digests. */
  getHashKey(): string;
}

/** Everything that the functions need from outside. The entry file passes it in. */
export interface ServerDependencies {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  secrets: Secrets;
  /** scrypt's `N` for PIN hashes. Stored hashes verify only with the value that made them. */
  pinHashCost: number;
  partners: Partners;
  /** The directory that holds the TTF files for PDFs. */
  fontDirectory: string;
  /** Shared by the calls of one instance. Without it, calls race as if each had its own instance. */
  commitQueue?: KeyedQueue;
}
