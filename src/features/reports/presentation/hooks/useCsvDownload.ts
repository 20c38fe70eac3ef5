import {useEffect, useState} from 'react';

import {callFunction} from '@api/call';
import type {StatementRequest} from '@contract';

import {createCsvDownload} from '../../domain/csv-download';

/** The resumable download of the `request` given at mount. Unmounting cancels it. */
export function useCsvDownload(request: StatementRequest) {
  const [receivedRowCount, setReceivedRowCount] = useState<number | null>(null);
  const [isFetching, setIsFetching] = useState(false);
  const [download] = useState(() =>
    createCsvDownload({
      fetchChunk: cursor =>
        callFunction('getStatementCsvChunk', {...request, cursor}),
      onProgress: setReceivedRowCount,
    }),
  );
  useEffect(() => download.cancel, [download]);

  return {
    /** `null` unless a download is running or was interrupted. */
    receivedRowCount,
    isFetching,
    fetchFile() {
      setIsFetching(true);
      return download.fetchFile().finally(() => setIsFetching(false));
    },
  };
}
