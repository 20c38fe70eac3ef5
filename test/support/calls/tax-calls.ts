import {buildPriorTaxInput} from '@dev/seed/tax.seed';

const buildQuarterInput = () => ({year: 2026, quarter: 4});

/** The rows of `CALL_TABLE` for tax withheld. */
export const TAX_CALLS = [
  [
    'setPriorTax',
    'admins',
    ({admin, owner, server}) =>
      buildPriorTaxInput(admin, owner, server.clock.now()),
  ],
  ['getTdsReport', 'admins', buildQuarterInput],
  ['getTdsCsv', 'admins', buildQuarterInput],
];
