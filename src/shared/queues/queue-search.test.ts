import {matchesQueueSearch} from './queue-search';

const FACTS = {
  agentIds: ['agent'],
  amountPaise: 500_000,
  references: [null, 'SBINN52027031012'],
  text: 'Deposit not credited',
};

test.each(['sbinn 5202 7031 012', '1012', '₹5,000', 'not cred'])(
  '%s matches',
  searchText => {
    expect(matchesQueueSearch(FACTS, searchText, new Set())).toBe(true);
  },
);

test.each(['500', 'refund'])('%s does not match', searchText => {
  expect(matchesQueueSearch(FACTS, searchText, new Set())).toBe(false);
});

test('an item of a matching agent matches', () => {
  expect(matchesQueueSearch(FACTS, 'ramesh', new Set(['agent']))).toBe(true);
});
