import {
  AMOUNT,
  BALANCE,
  createDayCell,
  createFigureCell,
  DASH_DAY,
  formatLakhs,
  formatPlain,
  listFigureCells,
  NAMED_DAY,
  NARRATION,
  SBI_DAY,
  SERIAL,
  SHORT_DAY,
  SIDE,
  SLASH_DAY,
} from './cells';

const SBI_FOOTER = [[], ['**This is a computer generated statement']];

/** Banks' layouts, for `writeStatement`. */
export const TEXT_LAYOUTS = {
  'HDFC Delimited': {
    format: 'unquoted',
    titleRows: [[]],
    header:
      '  Date|Narration|Value Dat|Debit Amount|Credit Amount|Chq/Ref Number|Closing Balance',
    cells: [
      SHORT_DAY,
      NARRATION,
      SHORT_DAY,
      createFigureCell('debit', formatPlain, '0.00'),
      createFigureCell('credit', formatPlain, '0.00'),
      '0000000000000000',
      createFigureCell('balance', formatPlain),
    ],
  },
  'SBI retail, older': {
    format: 'tabs',
    titleRowCount: 19,
    header:
      'Txn Date|Value Date|Description|Ref No./Cheque No.|        Debit|Credit|Balance',
    cells: [
      SBI_DAY,
      SBI_DAY,
      NARRATION,
      'TRANSFER FROM 4890000000001',
      ...listFigureCells(formatLakhs, ' '),
    ],
    footer: SBI_FOOTER,
  },
  'SBI corporate': {
    format: 'tabs',
    header:
      'Txn Date|Value Date|Description|Ref No./Cheque No.|Branch Code|Debit|Credit|Balance',
    cells: [
      SBI_DAY,
      SBI_DAY,
      NARRATION,
      '',
      '99922',
      ...listFigureCells(formatLakhs, ' '),
    ],
    footer: SBI_FOOTER,
  },
  'Axis savings': {
    format: 'unquoted',
    titleRowCount: 18,
    header: 'Tran Date|CHQNO|PARTICULARS|DR|CR|BAL|SOL',
    cells: [
      DASH_DAY,
      '-',
      NARRATION,
      ...listFigureCells(formatPlain, ' '),
      '100',
    ],
    footer: [
      ['"Unless you notify the bank by 15-05-2026, this is correct.'],
      ['Legend :'],
    ],
  },
  'Axis corporate': {
    format: 'csv',
    titleRowCount: 39,
    header:
      'Tran Date|Value Date|CHQNO|Transaction Particulars|Debit|Credit|Balance|Branch Name',
    leadingRows: [['', '', '', 'OPENING BALANCE', '', '', '45000.00']],
    cells: [
      DASH_DAY,
      DASH_DAY,
      '',
      NARRATION,
      ...listFigureCells(formatPlain),
      'TESTPUR',
    ],
    footer: [['', '', '', 'TRANSACTION TOTAL', '20000.00', '125500.50']],
  },
  Kotak: {
    format: 'csv',
    titleRowCount: 13,
    header:
      'Sl. No.|Transaction Date|Value Date|Description|Chq / Ref No.|Amount|Dr / Cr|Balance|Dr / Cr',
    cells: [
      SERIAL,
      createDayCell('DD-MM-YYYY HH:mm'),
      DASH_DAY,
      NARRATION,
      'UPI-700987654321',
      AMOUNT,
      SIDE,
      BALANCE,
      'CR',
    ],
    footer: [
      ['Closing balance', 'as on 14/04/2026   INR 1,50,500.50'],
      ['Call us on 1800 000 000'],
    ],
  },
  Canara: {
    format: 'unquoted',
    titleRows: [
      ['Opening Balance', '"Rs.45,000.00"'],
      ['Closing Balance', '"Rs.1,50,500.50"'],
    ],
    header:
      'Txn Date|Value Date|Cheque No.|Description|Branch Code|Debit|Credit|Balance',
    cells: [
      createDayCell('="DD-MM-YYYY HH:mm:ss"'),
      createDayCell('="DD MMM YYYY"'),
      '=""',
      ({narration}) => `="${narration}"`,
      '="33"',
      ...listFigureCells(formatPlain),
    ],
  },
  PNB: {
    format: 'csv',
    titleRowCount: 15,
    isNewestFirst: true,
    header:
      'Txn No.|Txn Date|Description|Branch Name|Cheque No.|Dr Amount|Cr Amount|Balance',
    cells: [
      'S100',
      SLASH_DAY,
      NARRATION,
      '-',
      '',
      ...listFigureCells(formatLakhs, '', ' Cr.'),
    ],
    footer: [['***Generated through PNB ONE ***']],
  },
  KVB: {
    format: 'csv',
    titleRowCount: 13,
    header:
      'Transaction Date|Value Date|Branch|Cheque No.|Description|Debit|Credit|Balance',
    cells: [
      DASH_DAY,
      DASH_DAY,
      '1100',
      '',
      NARRATION,
      ...listFigureCells(formatLakhs),
    ],
  },
  IOB: {
    format: 'csv',
    titleRows: [],
    header: 'Value Date|Narration|Debit|Credit|Balance',
    cells: [NAMED_DAY, NARRATION, ...listFigureCells(formatPlain)],
  },
  Yes: {
    format: 'csv',
    header:
      'Transaction Date|Value Date|Description|Reference Number|Withdrawals|Deposits|Running Balance',
    cells: [
      createDayCell('YYYY-MM-DD'),
      SLASH_DAY,
      NARRATION,
      '',
      ...listFigureCells(formatLakhs),
    ],
  },
  'Bank of India': {
    format: 'html',
    header: 'Txn Date|Description|ChequeNo.|Cr/Dr|Amount(INR)|Balance(INR)',
    cells: [SLASH_DAY, NARRATION, '', SIDE, AMOUNT, BALANCE],
  },
  'one amount with a suffix': {
    format: 'csv',
    header: 'Date|Remarks|Amount|Balance',
    cells: [
      SLASH_DAY,
      NARRATION,
      ({amount, side}) => `${formatLakhs(amount)} ${side}`,
      BALANCE,
    ],
  },
};
