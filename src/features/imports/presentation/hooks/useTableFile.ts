import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {RequestError} from '@api/errors';
import {MAX_TABLE_FILE_BYTES, type TableFile} from '@contract';
import {useDevices} from '@providers/devices.context';

export interface Upload<Result> {
  file: TableFile;
  result: Result;
  loadedAt: number;
}

export interface TableFileState<Result> {
  upload: Upload<Result> | null;
  error: unknown;
  isPending: boolean;
  pickFile(): void;
  /** Sends the same file again. The previous result shows meanwhile. */
  reloadFile(): void;
}

/** Picks a file and passes it to `sendFile`. The file stays only in memory. */
export function useTableFile<Result>(
  sendFile: (file: TableFile) => Promise<Result>,
): TableFileState<Result> {
  const {documents} = useDevices();
  const [upload, setUpload] = useState<Upload<Result> | null>(null);

  async function loadFile(file: TableFile): Promise<void> {
    setUpload({file, result: await sendFile(file), loadedAt: Date.now()});
  }

  async function pickAndLoadFile(): Promise<void> {
    const pick = await documents.pickDocument(MAX_TABLE_FILE_BYTES);
    if (pick.status === 'cancelled') return;
    setUpload(null);
    if (pick.status !== 'picked')
      throw new RequestError('refused', {
        reason: 'invalid_input',
        code: 'table_file_too_large',
      });
    await loadFile({file_name: pick.name, base64: pick.base64});
  }

  const {mutate, error, isPending} = useMutation({
    mutationFn: (file?: TableFile) =>
      file ? loadFile(file) : pickAndLoadFile(),
    gcTime: 0,
  });
  return {
    upload,
    error,
    isPending,
    pickFile: () => mutate(undefined),
    reloadFile: () => upload && mutate(upload.file),
  };
}
