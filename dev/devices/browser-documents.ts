import type {DocumentPicker} from '@services/documents/documents.types';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Opens the browser's file chooser. */
export const browserDocuments: DocumentPicker = {
  async pickDocument(maxBytes) {
    const file = await chooseFile();
    if (!file) return {status: 'cancelled'};
    if (file.size > maxBytes) return {status: 'too_large'};
    return {status: 'picked', name: file.name, base64: await readBase64(file)};
  },
};
