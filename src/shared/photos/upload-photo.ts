import {callFunction} from '@api/call';
import type {PhotoPurpose} from '@contract';

/** Uploads the value of a `PhotoField` and returns its id; `null` for an empty field. Safe to repeat. */
export async function uploadOptionalPhoto(
  purpose: PhotoPurpose,
  base64: string,
): Promise<string | null> {
  if (!base64) return null;
  return (await callFunction('uploadPhoto', {purpose, photo: base64})).id;
}
