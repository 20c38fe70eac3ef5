import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';

import {Refusal} from '@server/core/refusal';

import {addIncrements, type Increments, toFieldValues} from './increments';

interface TrackedDocument {
  ref: DocumentReference;
  /** `undefined` if the document did not exist. */
  version: Timestamp | undefined;
  /** The stored data with this commit's writes applied. */
  data: DocumentData | undefined;
  /** The top-level fields that this commit sets. */
  changes?: DocumentData;
}

/**
 * One attempt at an atomic write. It records the version of each document that
 * it reads and buffers its writes, which later reads see.
 *
 * Only written documents get a precondition, so write every document on which a
 * money decision rests; `update(ref, {})` is enough.
 */
export class Commit {
  private readonly documents = new Map<string, TrackedDocument>();
  private readonly creations = new Map<string, DocumentData>();
  private readonly increments = new Map<string, Increments>();

  constructor(
    readonly db: Firestore,
    /** The clock's time at the start of this attempt. */
    readonly now: number,
  ) {}

  /** Reads `refs` in one round trip, so that `get` on them needs none. */
  async preload(...refs: {path: string}[]): Promise<void> {
    const unread = refs.filter(ref => !this.documents.has(ref.path));
    if (unread.length === 0) return;
    const snapshots = await this.db.getAll(
      ...unread.map(ref => this.db.doc(ref.path)),
    );
    for (const snapshot of snapshots) {
      if (this.documents.has(snapshot.ref.path)) continue;
      const data = snapshot.data();
      delete data?.commit_id;
      this.documents.set(snapshot.ref.path, {
        ref: snapshot.ref,
        version: snapshot.updateTime,
        data,
      });
    }
  }

  async get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined> {
    await this.preload(ref);
    return this.getTracked(ref).data as Data | undefined;
  }

  /** Like `get`, but refuses with `not_found` if the document does not exist. */
  async getExisting<Data>(ref: DocumentReference<Data>): Promise<Data> {
    const data = await this.get(ref);
    if (data === undefined) throw new Refusal('not_found');
    return data;
  }

  /**
   * Writes every field of `data`. If this commit has not read the document, the
   * precondition is that it does not exist.
   */
  set<Data extends object>(
    ref: DocumentReference<Data>,
    data: NoInfer<Data>,
  ): void {
    const version = this.documents.get(ref.path)?.version;
    this.documents.set(ref.path, {
      ref: this.db.doc(ref.path),
      version,
      data,
      changes: data,
    });
  }

  /** Adds an append-only document. Its id must be new: a duplicate is an error, not a conflict to retry. */
  create<Data extends object>(
    ref: DocumentReference<Data>,
    data: NoInfer<Data>,
  ): void {
    if (this.creations.has(ref.path))
      throw new Error(`Document ${ref.path} is created twice in one commit`);
    this.creations.set(ref.path, data);
  }

  /** Sets top-level fields of an existing document that this commit has read. */
  update<Data>(
    ref: DocumentReference<Data>,
    changes: Partial<NoInfer<Data>>,
  ): void {
    const tracked = this.getTracked(ref);
    if (!tracked.data)
      throw new Error(`Cannot update missing document ${ref.path}`);
    tracked.data = {...tracked.data, ...changes};
    tracked.changes = {...tracked.changes, ...changes};
  }

  /** Deletes a document that this commit has read. */
  delete(ref: {path: string}): void {
    const tracked = this.getTracked(ref);
    tracked.data = undefined;
    tracked.changes = {};
  }

  /** Adds to a document's numbers, without a read or a precondition. All increments of a document are one write. */
  increment({path}: {path: string}, increments: Increments): void {
    this.increments.set(
      path,
      addIncrements(this.increments.get(path) ?? {}, increments),
    );
  }

  /** Whether a document changed since this commit read it. */
  async hasStaleReads(): Promise<boolean> {
    const tracked = [...this.documents.values()];
    if (tracked.length === 0) return false;
    const snapshots = await this.db.getAll(...tracked.map(({ref}) => ref));
    return snapshots.some(
      (snapshot, index) =>
        snapshot.updateTime?.valueOf() !== tracked[index]?.version?.valueOf(),
    );
  }

  /** The buffered writes as one batch; `null` if there are none. */
  toBatch(commitId: string): WriteBatch | null {
    const written = [...this.documents.values()].filter(({changes}) => changes);
    if (written.length + this.creations.size + this.increments.size === 0)
      return null;
    const batch = this.db.batch();
    for (const {ref, version, data, changes} of written) {
      if (version && data) {
        // `commit_id` guarantees a change: a no-op write keeps the old version.
        batch.update(
          ref,
          {...changes, commit_id: commitId},
          {lastUpdateTime: version},
        );
      } else if (version) {
        batch.delete(ref, {lastUpdateTime: version});
      } else if (data) {
        batch.create(ref, data);
      }
    }
    for (const [path, data] of this.creations)
      batch.create(this.db.doc(path), data);
    for (const [path, increments] of this.increments)
      batch.set(this.db.doc(path), toFieldValues(increments), {merge: true});
    return batch;
  }

  private getTracked(ref: {path: string}): TrackedDocument {
    const tracked = this.documents.get(ref.path);
    if (!tracked)
      throw new Error(`Document ${ref.path} was not read in this commit`);
    return tracked;
  }
}
