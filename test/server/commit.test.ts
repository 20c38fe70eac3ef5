import {GrpcStatus, WriteBatch} from 'firebase-admin/firestore';

import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {callSimultaneously, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
afterEach(() => jest.restoreAllMocks());

function incrementCounter() {
  const ref = server.db.doc('counters/sample');
  return commitAtomically(server.dependencies, async commit => {
    const count = ((await commit.get(ref))?.count ?? 0) + 1;
    commit.set(ref, {count});
    return count;
  });
}

test('simultaneous commits on one document are serialised', async () => {
  const {results} = await callSimultaneously(20, incrementCounter);
  expect(new Set(results).size).toBe(20);
});

test('a commit that is applied but reports an error is not applied again', async () => {
  const commitBatch = WriteBatch.prototype.commit;
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(async function () {
      await commitBatch.call(this);
      throw Object.assign(new Error('Connection lost'), {
        code: GrpcStatus.UNAVAILABLE,
      });
    });
  expect(await incrementCounter()).toBe(1);
  expect((await server.readDocument('counters/sample')).count).toBe(1);
});

test('a refusal that rests on stale reads is retried', async () => {
  const [firstRef, secondRef] = [
    server.db.doc('flags/first'),
    server.db.doc('flags/second'),
  ];
  const result = await commitAtomically(server.dependencies, async commit => {
    const first = await commit.get(firstRef);
    if (first) return 'found';
    await firstRef.set({isSet: true});
    await commit.get(secondRef);
    throw new Refusal('not_found');
  });
  expect(result).toBe('found');
});
