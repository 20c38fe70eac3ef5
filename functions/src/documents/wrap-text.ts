type FitsLine = (line: string) => boolean;

const ELLIPSIS = '…';

/** The longest prefix of `text` that fits; at least one grapheme, so callers advance. */
function takeFittingPrefix(text: string, fitsLine: FitsLine): string {
  let prefix = '';
  for (const {segment} of new Intl.Segmenter().segment(text)) {
    if (prefix && !fitsLine(prefix + segment)) break;
    prefix += segment;
  }
  return prefix;
}

function takeLine(text: string, fitsLine: FitsLine): string {
  const [firstWord = '', ...words] = text.split(' ');
  if (!fitsLine(firstWord)) return takeFittingPrefix(firstWord, fitsLine);
  let line = firstWord;
  for (const word of words) {
    if (!fitsLine(`${line} ${word}`)) break;
    line += ` ${word}`;
  }
  return line;
}

/**
 * Breaks `text` at spaces, and inside a word only if that word is wider than a
 * line. Text beyond `maxLines` is replaced by an ellipsis.
 */
export function wrapText(
  text: string,
  fitsLine: FitsLine,
  maxLines = Infinity,
): string[] {
  if (!text) return [];
  if (fitsLine(text)) return [text];
  if (maxLines === 1) {
    const prefix = takeFittingPrefix(text, line => fitsLine(line + ELLIPSIS));
    return [prefix.trimEnd() + ELLIPSIS];
  }
  const line = takeLine(text, fitsLine);
  const remainder = text.slice(line.length).trimStart();
  return [line, ...wrapText(remainder, fitsLine, maxLines - 1)];
}
