import {getCell} from '../tables/find-table';
import {
  createCellRefusal,
  parseDay,
  parsePaise,
  truncateText,
} from '../tables/parse-cells';
import type {SheetRow} from '../tables/read-sheets';
import {findBankReference} from './bank-reference';
import {hasTwoAmountColumns, type StatementTable} from './statement-layout';

const MAX_NARRATION_LENGTH = 300;

const SIDE_SUFFIX = / ?\(?([CD])R\)?\.?$/i;
const CREDIT_SIDE = /^(c|cr|credit)\.?$/i;
const DEBIT_SIDE = /^(d|dr|debit)\.?$/i;
const SUMMARY_LABEL =
  /^((\w+ )?totals?|opening bal(ance)?|closing bal(ance)?)\b/i;
const CARRIED_BALANCE_LABEL = /\b(bal(ance)?|[bc]\/f|forward)\b/i;
const PAGE_LABEL = /^(\d\d?:[\d:]+( ?[AP]M)? )?page\b/i;
const DATE_PREFIX = /^\d\d?([-/][\w/-]{0,7}| [a-z]{3} \d{1,3})$/i;

/** One movement of the bank account. */
export interface StatementEntry {
  rowNumber: number;
  day: string;
  narration: string;
  reference: string | null;
  /** The reference or cheque column, whatever it holds. */
  referenceCell: string;
  creditPaise: number;
  debitPaise: number;
  /** `null` if the file has no balance column. */
  balancePaise: number | null;
}

type Columns = StatementTable['columns'];
type Amounts = Pick<StatementEntry, 'creditPaise' | 'debitPaise'>;

/** Signed paise of a figure that may end in `Dr` or `Cr`, which is ignored. */
export function parseFigure(text: string): number | null {
  return parsePaise(text.replace(SIDE_SUFFIX, ''));
}

/** HDFC and Axis do not quote a narration's commas, so its surplus cells are rejoined. */
function joinNarration(
  row: SheetRow,
  {header, columns}: StatementTable,
): SheetRow {
  const surplusCount = row.cells.length - header.cells.length;
  if (surplusCount <= 0 || columns.narration === undefined) return row;
  const cells = [...row.cells];
  const parts = cells.splice(columns.narration, surplusCount + 1);
  cells.splice(columns.narration, 0, parts.join(','));
  return {...row, cells};
}

/** An unused amount cell is empty or a dash. */
function readAmount(row: SheetRow, columnIndex: number | undefined): number {
  const text = getCell(row, columnIndex);
  const paise = /^-*$/.test(text) ? 0 : parseFigure(text);
  if (paise === null) throw createCellRefusal(row, text);
  return paise;
}

function readAmounts(row: SheetRow, columns: Columns): Amounts {
  if (hasTwoAmountColumns(columns))
    return {
      creditPaise: readAmount(row, columns.credit),
      debitPaise: readAmount(row, columns.debit),
    };

  const paise = readAmount(row, columns.amount);
  const side =
    SIDE_SUFFIX.exec(getCell(row, columns.amount))?.[1] ??
    getCell(row, columns.side);
  if (DEBIT_SIDE.test(side) || (side === '' && paise <= 0))
    return {creditPaise: 0, debitPaise: Math.abs(paise)};
  // Only the running balance can confirm that a figure without a side is a credit.
  if (CREDIT_SIDE.test(side) || (side === '' && 'balance' in columns))
    return {creditPaise: paise, debitPaise: 0};
  throw createCellRefusal(row, side);
}

/** An overdrawn balance has a minus sign, or `Dr` after it or in the next column. */
function readBalance(row: SheetRow, columns: Columns): number | null {
  if (columns.balance === undefined) return null;
  const text = getCell(row, columns.balance);
  const paise = parseFigure(text);
  if (paise === null) throw createCellRefusal(row, text);
  const nextIndex = columns.balance + 1;
  const isAmountSide =
    nextIndex === columns.side && !hasTwoAmountColumns(columns);
  const side =
    SIDE_SUFFIX.exec(text)?.[1] ??
    (isAmountSide ? '' : getCell(row, nextIndex));
  return DEBIT_SIDE.test(side) && paise > 0 ? -paise : paise;
}

function listFigures(
  row: SheetRow,
  {debit, credit, amount}: Columns,
): number[] {
  return [debit, credit, amount].flatMap(
    index => parseFigure(getCell(row, index)) ?? [],
  );
}

function hasAmount(row: SheetRow, columns: Columns): boolean {
  return listFigures(row, columns).some(paise => paise !== 0);
}

/** Whether a row without a readable date is a movement, rather than a total or a notice. */
function isUndatedMovement(row: SheetRow, columns: Columns): boolean {
  const hasBalance = parseFigure(getCell(row, columns.balance)) !== null;
  return (
    hasAmount(row, columns) &&
    (hasBalance || columns.balance === undefined) &&
    /\p{L}/u.test(getCell(row, columns.narration)) &&
    !row.cells.some(cell => SUMMARY_LABEL.test(cell))
  );
}

/** Whether `row` ends inside its date, as the last row of a truncated file can. */
function hasTruncatedDate(row: SheetRow, columns: Columns): boolean {
  return (
    row.cells.length - 1 === columns.date &&
    DATE_PREFIX.test(getCell(row, columns.date))
  );
}

/** A summary's "as on" date can stand in the date column, after its label. */
function isDatedSummary(row: SheetRow, columns: Columns): boolean {
  return columns.narration !== 0 && SUMMARY_LABEL.test(getCell(row, 0));
}

/** Bank of Baroda's page footer begins with the date of printing. */
function isPageFooter(row: SheetRow, columns: Columns): boolean {
  const narration = getCell(row, columns.narration);
  return (
    row.cells.some(cell => PAGE_LABEL.test(cell)) &&
    (narration === '' || !hasAmount(row, columns))
  );
}

/** The movement in `sheetRow`, or `null` for any other kind of row. Refuses a movement that is malformed. */
export function parseEntry(
  sheetRow: SheetRow,
  table: StatementTable,
): StatementEntry | null {
  const {columns} = table;
  const row = joinNarration(sheetRow, table);
  const dateText = getCell(row, columns.date);
  const day = parseDay(dateText);
  if (!day && isUndatedMovement(row, columns))
    throw createCellRefusal(row, dateText);
  if (!day && hasTruncatedDate(row, columns)) throw createCellRefusal(row, '');
  if (!day || isPageFooter(sheetRow, columns) || isDatedSummary(row, columns))
    return null;

  const amounts = readAmounts(row, columns);
  const balancePaise = readBalance(row, columns);
  if (amounts.creditPaise === 0 && amounts.debitPaise === 0) {
    if (row.cells.some(cell => CARRIED_BALANCE_LABEL.test(cell))) return null;
    if (listFigures(row, columns).length === 0)
      throw createCellRefusal(row, '');
  }

  const narration = truncateText(
    getCell(row, columns.narration),
    MAX_NARRATION_LENGTH,
  );
  const referenceCell = getCell(row, columns.reference);
  return {
    rowNumber: row.number,
    day,
    narration,
    referenceCell,
    reference: findBankReference({
      narration,
      reference: referenceCell,
      utr: getCell(row, columns.utr),
    }),
    ...amounts,
    balancePaise,
  };
}
