import type {CellObject, WorkSheet} from '@e965/xlsx';

import {MAX_TABLE_ROW_COUNT, normalizeLine} from '@contract';
import {Refusal} from '@server/core/refusal';

import {assertUnpackedSize} from './unpacked-size';

/** Leaves room for titles, repeated headers and footers. */
const MAX_SHEET_ROW_COUNT = MAX_TABLE_ROW_COUNT + 5000;
const MAX_COLUMN_COUNT = 100;

const UTF8_CODEPAGE = 65001;
const UTF16_FIRST_BYTE = 0xff;

const READ_OPTIONS = {
  // Without it, `03/04/2026` becomes 4 March and a long reference becomes a float.
  raw: true,
  dense: true,
  cellDates: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
  // Reads past the limit, so that blank rows at the limit do not hide an excess.
  sheetRows: MAX_SHEET_ROW_COUNT + 1000,
};

/** A row that has content. */
export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  /** Trimmed text. The last cell is not empty. */
  cells: string[];
}

function formatCell(cell: CellObject | undefined): string {
  if (cell?.t === 'e') return '#ERROR';
  const value = cell?.v ?? '';
  if (typeof value === 'object') return value.toJSON()?.slice(0, 10) ?? '';
  // Removes the floating-point error of a computed cell.
  if (typeof value === 'number' && !Number.isInteger(value))
    return String(Number(value.toFixed(6)));
  // SBI wraps text in the middle of a word.
  return normalizeLine(String(value).replace(/\r?\n /g, ''));
}

/** Canara writes `="1,000.00"`. Those are not CSV quotes, so the text is split at its commas. */
function unwrapTextFormulas(cells: string[]): string[] {
  const texts: string[] = [];
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] ?? '';
    const endIndex = cell.startsWith('="')
      ? cells.findIndex(
          (part, partIndex) => partIndex >= index && part.endsWith('"'),
        )
      : -1;
    if (endIndex < 0) {
      texts.push(cell);
      continue;
    }
    const formula = cells.slice(index, endIndex + 1).join(',');
    texts.push(formula.slice(2, -1).trim());
    index = endIndex;
  }
  return texts;
}

function listRows(sheet: WorkSheet): SheetRow[] {
  const data: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  if (data.length > MAX_SHEET_ROW_COUNT)
    throw new Refusal('file_too_many_rows', {max_count: MAX_TABLE_ROW_COUNT});
  return data.flatMap((row = [], index) => {
    const cells = unwrapTextFormulas(
      Array.from(row.slice(0, MAX_COLUMN_COUNT), formatCell),
    );
    while (cells.at(-1) === '') cells.pop();
    return cells.length > 0 ? [{number: index + 1, cells}] : [];
  });
}

/** The rows of each sheet of a CSV, text, HTML, XLS or XLSX file. */
export async function readSheets(base64: string): Promise<SheetRow[][]> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.subarray(0, 16).includes('%PDF-')) throw new Refusal('file_is_pdf');

  const [xlsx, codepages] = await Promise.all([
    import('@e965/xlsx'),
    import('@e965/xlsx/dist/cpexcel'),
  ]);
  xlsx.set_cptable(codepages);
  try {
    assertUnpackedSize(bytes);
    const {Sheets, SheetNames} = xlsx.read(bytes, {
      ...READ_OPTIONS,
      // Given a codepage, the library decodes UTF-16 text a second time.
      codepage: bytes[0] === UTF16_FIRST_BYTE ? undefined : UTF8_CODEPAGE,
    });
    return SheetNames.map(name => listRows(Sheets[name] ?? {}));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      /password|encrypt/i.test(String(error))
        ? 'file_has_password'
        : 'file_unreadable',
    );
  }
}
