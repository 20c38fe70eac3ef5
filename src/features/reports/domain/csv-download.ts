import type {DocumentFile, StatementChunk, StatementCursor} from '@contract';

interface CsvDownloadOptions {
  fetchChunk(cursor: StatementCursor | null): Promise<StatementChunk>;
  /** Reports the rows received so far, and `null` once the file is complete. */
  onProgress(receivedRowCount: number | null): void;
}

/** Fetches a CSV in chunks. After a failure, the next `fetchFile` resumes at the chunk that failed. */
export function createCsvDownload({
  fetchChunk,
  onProgress,
}: CsvDownloadOptions) {
  let chunks: StatementChunk[] = [];
  let isCancelled = false;

  return {
    async fetchFile(): Promise<DocumentFile> {
      isCancelled = false;
      let chunk: StatementChunk;
      do {
        onProgress(chunks.reduce((sum, {row_count}) => sum + row_count, 0));
        chunk = await fetchChunk(chunks.at(-1)?.next_cursor ?? null);
        if (isCancelled) throw new Error('The CSV download was cancelled');
        chunks.push(chunk);
      } while (chunk.next_cursor);

      const bytes = chunks.map(({file}) => atob(file.base64)).join('');
      chunks = [];
      onProgress(null);
      return {...chunk.file, base64: btoa(bytes)};
    },

    /** Makes a running `fetchFile` reject without requesting another chunk. */
    cancel(): void {
      isCancelled = true;
    },
  };
}
