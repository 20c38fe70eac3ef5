import type {BooksViolation, Wallet} from '@contract';

import type {Snapshot} from './snapshot';

/** One wallet's check: what it covers, and where its parts report. */
export interface WalletAudit {
  snapshot: Snapshot;
  wallet: Wallet;
  /** Whatever changed from this time must be covered; 0 for the whole history. */
  changedSince: number;
  /** The start of the IST day of the oldest record that changed. */
  startAt: number;
  report(
    kind: BooksViolation['kind'],
    path: string,
    expectedPaise: number,
    actualPaise: number,
  ): void;
}
