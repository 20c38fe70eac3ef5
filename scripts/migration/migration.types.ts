import type {Firestore} from 'firebase-admin/firestore';

import type {Commit} from '@server/db/commit';

/** What each step of a migration works with. */
export interface MigrationContext {
  db: Firestore;
  /** Applies one atomic write. A dry run builds it and discards it. */
  runCommit<Result>(
    build: (commit: Commit) => Promise<Result>,
  ): Promise<Result>;
  log(line: string): void;
}
