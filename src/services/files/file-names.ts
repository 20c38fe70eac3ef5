/** Replaces the characters that file systems or `file://` URLs reserve. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}

/** Returns a path in `directory` that overwrites nothing: `a.pdf`, then `a-2.pdf`, and so on. */
export async function findUnusedPath(
  directory: string,
  name: string,
  pathExists: (path: string) => Promise<boolean>,
): Promise<string> {
  const extensionIndex = name.includes('.')
    ? name.lastIndexOf('.')
    : name.length;
  const stem = name.slice(0, extensionIndex);
  const extension = name.slice(extensionIndex);
  let path = `${directory}/${name}`;
  for (let copyNumber = 2; await pathExists(path); copyNumber += 1) {
    path = `${directory}/${stem}-${copyNumber}${extension}`;
  }
  return path;
}
