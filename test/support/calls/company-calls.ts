import {randomUUID} from 'node:crypto';

export function buildCompanyEntryInput(admin, changes = {}) {
  return {
    client_ref: randomUUID(),
    pin: admin.pin,
    kind: 'bank_to_partner',
    partner_id: 'sample-bank',
    amount_paise: 500_000,
    day: '2026-01-01',
    reason: 'Sample note',
    ...changes,
  };
}

/** The rows of `CALL_TABLE` for the company's books and the Dashboard's notices. */
export const COMPANY_CALLS = [
  ['markTicketRead', 'verified', ({ticket}) => ({ticket_id: ticket.id})],
  ['compareBalances', 'admins'],
  ['recordCompanyEntry', 'admins', ({admin}) => buildCompanyEntryInput(admin)],
  [
    'cancelCompanyEntry',
    'admins',
    ({admin, companyEntry}) => ({pin: admin.pin, entry_id: companyEntry.id}),
  ],
  [
    'getCompanyCsv',
    'admins',
    () => ({kind: 'trial_balance', period: '2027-03'}),
  ],
  [
    'setNotice',
    'admins',
    ({admin}) => ({
      pin: admin.pin,
      notice: {text: 'Sample notice', valid_hour_count: 24},
    }),
  ],
];
