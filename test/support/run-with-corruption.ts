/** Runs `check` while the document at `path` has `changes`, then restores the document. */
export async function runWithCorruption(server, path, changes, check) {
  const original = await server.readDocument(path);
  await server.db.doc(path).update(changes);
  const result = await check();
  await server.db.doc(path).set(original);
  return result;
}
