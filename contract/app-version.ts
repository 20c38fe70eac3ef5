import {normalizeTyped, rawTextSchema} from './input/text';

const VERSION_PART_COUNT = 3;

/** A version name such as `1.2.0`. A leading `v` is dropped. */
export const appVersionSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).replace(/^v/i, ''))
  .regex(/^\d{1,4}(\.\d{1,4}){0,2}$/, {error: 'app_version_format'});

/** Compares the numbers of two version names. A missing part is 0, and a suffix such as `-beta` is ignored. */
export function isOlderVersion(version: string, other: string): boolean {
  const getPart = (name: string, index: number) =>
    parseInt(name.split('.')[index] ?? '0', 10);
  for (let index = 0; index < VERSION_PART_COUNT; index++) {
    const difference = getPart(version, index) - getPart(other, index);
    if (difference !== 0) return difference < 0;
  }
  return false;
}
