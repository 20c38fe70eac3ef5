import {
  AMOUNT,
  BALANCE,
  createDayCell,
  DASH_DAY,
  formatLakhs,
  formatPlain,
  listFigureCells,
  NAMED_DAY,
  NARRATION,
  SERIAL,
  SHORT_DAY,
  SIDE,
  SLASH_DAY,
} from './cells';

const ASTERISKS = Array(7).fill('********');

/** Banks' layouts, for `writeStatement`. */
export const WORKBOOK_LAYOUTS = {
  'HDFC Excel': {
    format: 'xls',
    titleRowCount: 20,
    header:
      'Date|Narration|Chq./Ref.No.|Value Dt|Withdrawal Amt.|Deposit Amt.|Closing Balance',
    leadingRows: [ASTERISKS],
    cells: [
      SHORT_DAY,
      NARRATION,
      '0000000000000000',
      SHORT_DAY,
      ...listFigureCells(Number),
    ],
    footer: [
      ASTERISKS,
      ['STATEMENT SUMMARY  :-'],
      ['Opening Balance', '', '', '', 'Debits', 'Credits', 'Closing Bal'],
      [45_000, '', '', '', 20_000, 125_500.5, 150_500.5],
      ['', '', '', '', 'Dr Count', 'Cr Count'],
      ['', '', '', '', 1, 2],
      ['Generated On:', '15/04/2026 10:15'],
    ],
  },
  'ICICI savings': {
    format: 'xls',
    titleRowCount: 12,
    header:
      '|S No.|Value Date|Transaction Date|Cheque Number|Transaction Remarks|Withdrawal Amount (INR )|Deposit Amount (INR )|Balance (INR )',
    cells: [
      '',
      SERIAL,
      SLASH_DAY,
      SLASH_DAY,
      '-',
      NARRATION,
      ...listFigureCells(String, '0.0'),
    ],
    footer: [
      ['', 'Legends Used in Account Statement'],
      ['', '1. INFT - Internal Fund Transfer'],
    ],
  },
  'ICICI corporate, detailed': {
    format: 'xlsx',
    titleRowCount: 16,
    header:
      'S.N.|Tran. Id|Value Date|Transaction Date|Transaction Posted Date|Cheque. No./Ref. No.|Transaction Remarks|Withdrawal Amt (INR)|Deposit Amt (INR)|Balance (INR)',
    cells: [
      SERIAL,
      'S100',
      createDayCell('DD/MMM/YYYY'),
      createDayCell('DD/MMM/YYYY'),
      createDayCell('DD/MM/YYYY hh:mm:ss A'),
      '',
      NARRATION,
      ...listFigureCells(formatLakhs),
    ],
    footer: [
      ['Page Total'],
      ['Opening Bal:', '45,000.00'],
      ['Withdrawls:', '20,000.00'],
      ['Deposits:', '1,25,500.50'],
      ['Closing Bal:', '1,50,500.50'],
    ],
  },
  'ICICI corporate, Cr/Dr': {
    format: 'xls',
    titleRowCount: 6,
    header:
      'No.|Transaction ID|Value Date|Txn Posted Date|ChequeNo.|Description|Cr/Dr|Transaction Amount(INR)|Available Balance(INR)',
    cells: [
      SERIAL,
      'S100',
      DASH_DAY,
      createDayCell('DD/MM/YYYY hh:mm:ss A'),
      '-',
      NARRATION,
      SIDE,
      AMOUNT,
      BALANCE,
    ],
  },
  'SBI retail, newer': {
    format: 'xlsx',
    titleRowCount: 17,
    header: 'Date|Details|Ref No/Cheque No|Debit|Credit|Balance',
    cells: [
      SLASH_DAY,
      ({narration}) => narration.replace('7009', '7009\n '),
      '',
      ...listFigureCells(formatPlain),
    ],
  },
  'Axis corporate, second form': {
    format: 'xlsx',
    header:
      'S.No|Transaction Date (dd/mm/yyyy)|Particulars|Amount(INR)|Debit/Credit|Balance(INR)',
    cells: [SERIAL, SLASH_DAY, NARRATION, AMOUNT, SIDE, BALANCE],
  },
  'Bank of Baroda': {
    format: 'xls',
    titleRowCount: 9,
    isNewestFirst: true,
    header:
      'TRAN DATE||VALUE DATE|NARRATION||CHQ.NO.|WITHDRAWAL(DR)|DEPOSIT(CR)|BALANCE(INR)',
    cells: [
      SLASH_DAY,
      '',
      SLASH_DAY,
      NARRATION,
      '',
      '',
      ...listFigureCells(formatLakhs, '', 'Cr'),
    ],
    footer: [
      ['15/04/2026 10:15', '', '', '', '', '', '', 'Page 1 of', 1],
      ['This is a computer-generated statement.'],
    ],
  },
  'IDFC First': {
    format: 'xlsx',
    titleRowCount: 19,
    header:
      'Transaction Date|Value Date|Particulars|Cheque No.|Debit|Credit|Balance',
    cells: [NAMED_DAY, NAMED_DAY, NARRATION, '', ...listFigureCells(Number)],
    footer: [
      ['', '', 'Total', '', 20_000, 125_500.5, 150_500.5],
      ['', '', 'Total number of Debits', '', 1],
      ['', '', 'Total number of Credits', '', 2],
    ],
  },
  Federal: {
    format: 'xlsx',
    header:
      'Sl. No.|Tran Date|Particulars||Value Date|Tran Type|Cheque Details|Withdrawal|Deposit|Balance Amount',
    cells: [
      SERIAL,
      ({formatDay}) => new Date(formatDay('YYYY-MM-DD')),
      NARRATION,
      '',
      SLASH_DAY,
      'TFR',
      '',
      ...listFigureCells(Number),
    ],
  },
};
