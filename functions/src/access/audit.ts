import {addPreviousValues, type AuditRecord} from '@contract';
import {auditCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

type AuditInput = Pick<AuditRecord, 'actor_id' | 'action'> &
  Partial<Pick<AuditRecord, 'user_id' | 'target_id' | 'reason' | 'details'>> & {
    /** The values that fields of `details` had before the action. The log shows each as "from → to". */
    previous?: AuditRecord['details'];
  };

/** Records a privileged action in the commit that performs it. */
export function recordAudit(
  commit: Commit,
  {details = {}, previous = {}, ...input}: AuditInput,
): void {
  const ref = auditCollection(commit.db).doc();
  commit.set(ref, {
    id: ref.id,
    user_id: null,
    target_id: null,
    reason: null,
    ...input,
    details: addPreviousValues(details, previous),
    at: commit.now,
  });
}
