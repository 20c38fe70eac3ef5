import {useMutation} from '@tanstack/react-query';

import type {DocumentFile} from '@contract';
import {useDevices} from '@providers/devices.context';

/** Saves or shares a file. `fetchDocument` runs each time, so the file is never stale. */
export function useFileDelivery(fetchDocument: () => Promise<DocumentFile>) {
  const {files} = useDevices();
  return useMutation({
    mutationFn: async (method: 'saveFile' | 'shareFile') => {
      const {name, mime_type, base64} = await fetchDocument();
      await files[method]({
        name,
        mimeType: mime_type,
        encoding: 'base64',
        data: base64,
      });
      return name;
    },
  });
}

export type FileDelivery = ReturnType<typeof useFileDelivery>;
