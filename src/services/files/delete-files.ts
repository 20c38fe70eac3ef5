import type {ReadDirResItemT} from '@dr.pogodin/react-native-fs';
import {readDir, unlink} from '@dr.pogodin/react-native-fs';

/** Deletes temporary files. Never rejects: a failed cleanup must not fail the user's action. */
export async function deleteMatchingFiles(
  directory: string,
  shouldDelete: (entry: ReadDirResItemT) => boolean,
): Promise<void> {
  const entries = await readDir(directory).catch(() => []);
  await Promise.allSettled(
    entries.filter(shouldDelete).map(entry => unlink(entry.path)),
  );
}
