import {readdirSync} from 'node:fs';
import path from 'node:path';

/** The absolute paths of the files under `directory` whose names end with `suffix`. */
export function listSourceFiles(directory, suffix) {
  return readdirSync(directory, {recursive: true})
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => path.resolve(directory, fileName));
}
