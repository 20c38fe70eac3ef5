import type {PhotoCache} from '@services/photos/photos.types';

const openCache = () => caches.open('form-photos');

/** The browser's Cache storage, in place of the phone's cache directory. */
export const browserPhotoCache: PhotoCache = {
  async savePhoto(name, base64) {
    await (await openCache()).put(`/${name}`, new Response(base64));
  },
  async readPhoto(name) {
    const response = await (await openCache()).match(`/${name}`);
    return response?.text() ?? '';
  },
  // A browser's file picker writes no files.
  async deletePickerFiles() {},
  async deletePhotos(namePrefix) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${namePrefix}`))
        await cache.delete(request);
    }
  },
};
