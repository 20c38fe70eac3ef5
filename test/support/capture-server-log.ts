const STREAMS = [process.stdout, process.stderr];

/** Collects this process's output, which is the functions' log, until `stopCapture` is called. */
export function captureServerLog() {
  const chunks = [];
  const originalWrites = STREAMS.map(stream => stream.write);
  for (const stream of STREAMS)
    stream.write = chunk => chunks.push(String(chunk)) > 0;
  return {
    readLogs() {
      if (chunks.length === 0) throw new Error('The server logged nothing');
      return chunks.join('');
    },
    stopCapture: () =>
      STREAMS.forEach(
        (stream, index) => (stream.write = originalWrites[index]),
      ),
  };
}
