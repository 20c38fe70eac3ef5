import type {FileContent, FileService} from '@services/files/files.types';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(blob);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function downloadFile(file: FileContent): Promise<void> {
  const content =
    file.encoding === 'base64'
      ? Uint8Array.from(atob(file.data), character => character.charCodeAt(0))
      : file.data;
  downloadBlob(file.name, new Blob([content], {type: file.mimeType}));
}

/** Turns every save and share into a browser download. */
export const browserFiles: FileService = {
  shareFile: downloadFile,
  saveFile: downloadFile,
  // A download leaves no cached copy.
  async deleteSharedFiles() {},
  async shareText(message) {
    downloadBlob('message.txt', new Blob([message], {type: 'text/plain'}));
  },
};
