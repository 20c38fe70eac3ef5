import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import type {DocumentPicker} from './documents.types';

const COPY_FILE_NAME = 'picked-document';

/** There is no type filter, because banks give files the wrong extension and providers the wrong MIME type. */
async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({mode: 'import'});
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}

/** Android gives a `content://` URI, which may be a cloud file, so a temporary copy is read. */
async function readBase64(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}

/** The system's document picker. */
export const phoneDocuments: DocumentPicker = {
  async pickDocument(maxBytes) {
    const document = await openPicker();
    if (!document) return {status: 'cancelled'};
    if ((document.size ?? 0) > maxBytes) return {status: 'too_large'};
    return {
      status: 'picked',
      name: document.name ?? COPY_FILE_NAME,
      base64: await readBase64(document.uri),
    };
  },
};
