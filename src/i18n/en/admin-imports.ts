export const adminImports = {
  row: 'Row {{row}}',
  report: {
    title: "Partner's report",
    summary: 'Compare their transactions with ours',
    heading: "Compare the partner's report",
    message:
      "Choose the transaction report from the partner's portal, as Excel or CSV. Khidki asks the partner again about each row that differs. The file itself changes nothing, and is not kept.",
    differenceCount: 'Differences left',
    rowCount: 'Rows',
    services: 'Services',
    resolved: 'Settled by asking again',
    differing: 'Still differ',
    onlyTheirs: 'Only theirs',
    onlyOurs: 'Only ours',
    difference: 'Ours: {{ours}}\nTheirs (row {{row}}): {{theirs}}',
    noneOurs:
      'No row is one of our transactions. Check that this is the right report.',
    unqueried:
      'There was no time to ask the partner about some rows: {{total}}.',
  },
  agents: {
    title: 'Move agents in',
    summary: 'Import agents and their balances from a spreadsheet',
    heading: 'Import agents from a spreadsheet',
    message:
      'Every row is checked first. Nothing is saved until you confirm the total with your PIN.',
    templateHint:
      'One agent a row. Role is retailer or distributor. Leave Distributor mobile empty for an agent directly under the company. Imported agents count as KYC approved.',
    template: 'Get the template',
    total: 'Opening balances',
    problems: 'To fix',
    ready: 'Ready',
    imported: 'Already imported',
    roles: {retailer: 'Retailer', distributor: 'Distributor'},
    fixProblems: 'Fix these rows in the spreadsheet, and choose it again.',
    nextStep:
      'Ask the imported agents to tap First sign-in within 30 days. They need their mobile and their PAN.',
    start: 'Import agents ({{total}})',
    totalTitle: 'Confirm the total',
    totalLabel: 'Total of the opening balances (₹)',
    totalHint: 'Take it from your old system, for every agent in this file.',
    credit: 'To be credited',
    confirm: 'Import now',
    progress: 'Imported: {{done}} of {{total}}',
  },
  invalid: {
    import_role: 'Write retailer or distributor.',
    import_encoding:
      'Some letters are lost. Save the file as Excel, or as CSV UTF-8.',
    import_total_differs:
      "This differs from the file's total. Look for a missing or mistyped row.",
  },
  refusals: {
    agents_header_missing:
      'Use the template. The file needs all these columns: {{columns}}.',
    agent_repeated: 'This is also in row {{row}}.',
    agent_mobile_registered: 'This mobile already has an account.',
    agent_distributor_unknown:
      'No distributor has this mobile, in Khidki or in a valid row of this file.',
    agent_distributor_nested:
      'A distributor cannot be under another distributor.',
    agent_balance_changed:
      'This agent was imported with {{imported_paise}}. To change that, adjust their wallet.',
    agent_import_busy:
      'An earlier run still holds some agents. Wait two minutes, and import again.',
    report_header_missing:
      "This does not look like a transaction report. It needs columns for the date, the amount, and our reference or the partner's.",
  },
};
