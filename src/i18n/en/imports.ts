export const imports = {
  chooseFile: 'Choose file',
  changeFile: 'Change file',
  reading: 'Reading the file',
  dates: 'Dates',
  emptyGroup: 'Nothing in this list',
  truncated: 'Showing {{shown}} of {{total}}.',
  interrupted: 'Start again to finish the rest. Nobody is credited twice.',
  firstSignInPanHint: 'Your PAN confirms that this account is yours.',
  bank: {
    title: 'Bank statement',
    entry: 'Match a bank statement',
    heading: 'Approve many top-ups at once',
    message:
      'Download the statement from your bank as Excel, CSV or text, and choose it here without editing it. The file is not kept.',
    credits: 'Money in ({{total}})',
    debits: 'Money out ({{total}})',
    closing: 'Closing balance',
    noBalance:
      'This file has no balances, so a missing or edited row cannot be noticed.',
    matched: 'Matched',
    doubtful: 'Doubtful',
    notFound: 'Not found',
    unclaimed: 'Unclaimed',
    creditRow: 'Bank row {{row}} · {{day}}',
    openRequest: 'Open request',
    approveSuggestion: 'Approve',
    approveAll: 'Approve all matched ({{total}})',
    confirmTitle: 'Approve from the statement',
    progress: 'Approved: {{done}} of {{total}}',
    doubts: {
      amount_differs: 'The bank received a different amount for this UTR.',
      credit_used: 'This bank row belongs to another top-up.',
      date_far: 'The UTR and amount agree, but the dates are far apart.',
      reference_repeated:
        'This UTR is in more than one row. Check that the bank did not return the money.',
      reference_partial: "Only a part of the bank's UTR agrees.",
      reference_in_note:
        "The number is in the row's text, but not as the bank's UTR. The payer may have typed it.",
      no_reference:
        'This deposit has no UTR, as with cash. Only the amount and date agree, so check the slip.',
    },
  },
  invalid: {
    table_file_too_large:
      'This file is larger than 21 MB. Choose one with fewer days.',
  },
  refusals: {
    file_is_pdf: 'This is a PDF. Download it again as Excel or CSV.',
    file_has_password:
      'This file has a password. Open it, save a copy without the password, and choose that.',
    file_unreadable:
      'This is not an Excel, CSV or text file, or it is damaged. Download it again.',
    file_unpacks_too_far:
      'This Excel file is too large to open. Choose one with fewer days.',
    file_too_many_rows:
      'This file has more than {{max_count}} rows. Split it into smaller files.',
    file_has_no_rows: 'No entries were found under the headings of this file.',
    file_row_incomplete: 'Row {{row}} is incomplete. Download the file again.',
    file_cell_unreadable:
      'Row {{row}}: “{{value}}” cannot be read. Download the file again, and do not edit it.',
    file_quote_unclosed:
      'Row {{row}} opens a quotation mark that never closes, which hides the later rows. Download the file as Excel.',
    statement_header_missing:
      'This does not look like a bank statement. It needs columns for the date, the description and the amounts.',
    statement_balance_differs:
      'Row {{row}} does not add up: the balance should be {{expected_paise}}, but it is {{actual_paise}}. A row is missing or edited, so download the file again.',
    statement_total_differs:
      'Row {{row}} says {{printed}}, but the entries give {{computed}}. A row is missing or edited, so download the file again.',
    pan_wrong:
      'This is not the PAN on this account. Check it, or contact support.',
    bank_credit_used: 'That bank row has already paid another top-up.',
  },
};
