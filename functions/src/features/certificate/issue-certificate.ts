import {type Certificate, istDay} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {
  certificateCountersCollection,
  certificatesCollection,
} from '@server/db/certificate.collections';
import {commitAtomically} from '@server/db/commit-atomically';

const SERIAL_LENGTH = 6;

/** Returns the caller's certificate. The first request issues it with the year's next serial number. */
export function getOrIssueCertificate(
  context: CallContext,
): Promise<Certificate> {
  const {db, caller} = context;
  const certificateRef = certificatesCollection(db).doc(caller.id);
  return commitAtomically(context, async commit => {
    const existing = await commit.get(certificateRef);
    if (existing) return existing;

    const year = istDay(commit.now).slice(0, 4);
    const counterRef = certificateCountersCollection(db).doc(year);
    const serial = ((await commit.get(counterRef))?.issued_count ?? 0) + 1;
    const certificate = {
      user_id: caller.id,
      number: `KH-${year}-${String(serial).padStart(SERIAL_LENGTH, '0')}`,
      issued_at: commit.now,
    };
    commit.set(counterRef, {issued_count: serial});
    commit.set(certificateRef, certificate);
    return certificate;
  });
}
