import {execFileSync} from 'node:child_process';

/** PDF.js is an ES module that Jest cannot load, so it runs in a child process. */
const EXTRACTION_SCRIPT = `
  import {buffer} from 'node:stream/consumers';
  import {extractText, getDocumentProxy} from 'unpdf';
  const bytes = new Uint8Array(await buffer(process.stdin));
  const {text} = await extractText(await getDocumentProxy(bytes, {verbosity: 0}));
  process.stdout.write(JSON.stringify(text));
`;

/**
 * The text of each page, with white space collapsed. `pdf` is a `DocumentFile` or a Buffer.
 * Devanagari is returned in glyph order, so assert on words without conjuncts or ि, ु, ू.
 */
export function readPdfPages(pdf) {
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', EXTRACTION_SCRIPT],
    {
      input: Buffer.isBuffer(pdf) ? pdf : Buffer.from(pdf.base64, 'base64'),
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return JSON.parse(output).map(page => page.replace(/\s+/g, ' '));
}

/** The text of all pages of `pdf`, as one line. */
export function readPdfText(pdf) {
  return readPdfPages(pdf).join(' ');
}
