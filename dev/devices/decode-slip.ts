const LINE_FEED = 0x0a;
const RESET_COMMAND = '\x1b@';

/** The length in bytes of each ESC/POS command that a slip may contain, by its first two bytes. */
const COMMAND_LENGTHS: Record<string, number> = {
  [RESET_COMMAND]: 2,
  '\x1c.': 2, // Single-byte characters
  '\x1bM': 3, // Font
  '\x1bt': 3, // Code page
  '\x1bE': 3, // Bold
  '\x1d!': 3, // Character size
};

/**
 * The lines that a printer prints for `bytes`, which may end in mid-command.
 * Throws on any other command and on any non-ASCII byte.
 */
export function decodeSlip(bytes: Iterable<number>): string[] {
  const data = String.fromCharCode(...bytes);
  const lines: string[] = [];
  let line = '';
  let offset = 0;
  while (offset < data.length) {
    const byte = data.charCodeAt(offset);
    if (byte === LINE_FEED) {
      lines.push(line);
      line = '';
      offset += 1;
    } else if (byte >= 0x20 && byte <= 0x7e) {
      line += data[offset];
      offset += 1;
    } else {
      const command = data.slice(offset, offset + 2);
      if (command.length < 2) break;
      const commandLength = COMMAND_LENGTHS[command];
      if (!commandLength)
        throw new Error(`Unexpected byte ${byte} at offset ${offset}`);
      if (command === RESET_COMMAND) line = '';
      offset += commandLength;
    }
  }
  return lines;
}
