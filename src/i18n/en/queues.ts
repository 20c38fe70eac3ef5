export const queues = {
  waiting: '{{total}} waiting',
  matching: '{{matchCount}} of {{total}}',
  noMatch: 'Nothing here matches',
  searchPayments: 'Name, reference or amount',
  searchAgents: 'Name, shop or mobile',
  searchTickets: 'Name, mobile or subject',
};
