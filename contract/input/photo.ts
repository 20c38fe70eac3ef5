import {z} from 'zod';

const MAX_PHOTO_BYTES = 700 * 1024;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

/** The image type, from the file's first bytes as they appear in base64. */
function getPhotoMimeType(base64: string): 'image/jpeg' | 'image/png' | null {
  if (base64.startsWith('/9j/')) return 'image/jpeg';
  return base64.startsWith('iVBORw0KGg') ? 'image/png' : null;
}

export function toPhotoUri(base64: string): string {
  return `data:${getPhotoMimeType(base64)};base64,${base64}`;
}

/** A JPEG or PNG of at most 700 KB, in base64. */
export const photoSchema = z
  .string({error: 'photo_required'})
  .min(1, {error: 'photo_required', abort: true})
  .max(MAX_PHOTO_BASE64_LENGTH, {error: 'photo_too_large', abort: true})
  .refine(
    base64 =>
      getPhotoMimeType(base64) !== null &&
      /^[A-Za-z0-9+/]+={0,2}$/.test(base64),
    {error: 'photo_type'},
  );
