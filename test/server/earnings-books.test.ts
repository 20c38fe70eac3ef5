import {FieldValue} from 'firebase-admin/firestore';

import {sendRecharge} from '@test/support/earnings';
import {createNetwork} from '@test/support/network';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();

test.each([
  ['transactionTerms', 'share_paise'],
  ['transactionTerms', 'partner_rate_paise'],
  ['earnings', 'balance_paise'],
  ['earningsTotals', 'services.recharge.share_paise'],
  ['retailerEarnings', 'share_paise'],
])(
  'the books check finds an edit of any document in %s at %s',
  async (collectionName, field) => {
    await server.seedSlabs();
    const {retailer} = await createNetwork(server, {balancePaise: 100_000});
    await sendRecharge(retailer);
    await server.runJob('sumJournal');

    const {docs} = await server.db.collection(collectionName).get();
    expect(docs).not.toHaveLength(0);
    for (const {ref} of docs) {
      await ref.update({[field]: FieldValue.increment(1)});
      const violations = await server.listBooksViolations();
      await ref.update({[field]: FieldValue.increment(-1)});
      expect(violations[0]).toMatchObject({kind: 'earnings_entries'});
    }
  },
);
