/** A cell is a function from a movement to its value. */
export const formatLakhs = rupees =>
  rupees.toLocaleString('en-IN', {minimumFractionDigits: 2});
export const formatPlain = rupees => rupees.toFixed(2);

export const createDayCell = pattern => movement => movement.formatDay(pattern);
const createFieldCell = field => movement => movement[field];
export const createFigureCell =
  (field, format, unused = '') =>
  movement =>
    movement[field] ? format(movement[field]) : unused;

/** The debit, credit and balance cells. */
export function listFigureCells(format, unused, balanceSuffix = '') {
  const formatBalance = balanceSuffix
    ? rupees => format(rupees) + balanceSuffix
    : format;
  return [
    createFigureCell('debit', format, unused),
    createFigureCell('credit', format, unused),
    createFigureCell('balance', formatBalance),
  ];
}

export const SERIAL = createFieldCell('serial');
export const NARRATION = createFieldCell('narration');
export const SIDE = createFieldCell('side');
export const AMOUNT = createFigureCell('amount', formatLakhs);
export const BALANCE = createFigureCell('balance', formatLakhs);
export const SLASH_DAY = createDayCell('DD/MM/YYYY');
export const DASH_DAY = createDayCell('DD-MM-YYYY');
export const SHORT_DAY = createDayCell('DD/MM/YY');
export const NAMED_DAY = createDayCell('DD-MMM-YYYY');
export const SBI_DAY = createDayCell('D MMM YYYY');
