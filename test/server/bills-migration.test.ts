import {setPartnerSwitch} from '@dev/partners/switches';
import {computeKeyedHash} from '@server/core/crypto';
import {setUpFormat1Server} from '@test/support/format-1';
import {getRefusal} from '@test/support/test-server';

import {billAccount, documents} from './fixtures/format-1.json';

const FETCH_PATH = Object.keys(documents).find(path =>
  path.startsWith('fetchedBills/'),
);

const {server, runMigration, callAs} = setUpFormat1Server();

async function fetchAfterMigration() {
  await runMigration();
  const agent = await server.createUser();
  return agent.call('fetchBill', billAccount);
}

describe('a bill payment from format 1 @bills', () => {
  test('keeps its bill paid', async () => {
    await runMigration();
    expect(
      (await getRefusal(callAs('agent', 'fetchBill', billAccount))).reason,
    ).toBe('bill_already_paid');
  });

  test('refuses its bill even if the TTL policy has deleted its fetch', async () => {
    await server.db.doc(FETCH_PATH).delete();
    expect((await getRefusal(fetchAfterMigration())).reason).toBe(
      'bill_already_paid',
    );
  });

  test('refuses a restated bill if its fetch was still stored', async () => {
    await setPartnerSwitch(server.db, 'next_bill_fetch', 'late_fee');
    expect((await getRefusal(fetchAfterMigration())).reason).toBe(
      'bill_already_paid',
    );
  });

  test('counts once toward a larger bill, though both its fetch and its claim list it', async () => {
    const {account_digest, bill_number, due_date, claim_id} =
      documents[FETCH_PATH];
    const duePaise = 6_200_000;
    const largerClaimId = computeKeyedHash(server.secrets, 'bill-claim', [
      account_digest,
      bill_number,
      due_date,
      duePaise,
    ]);
    await server.db.doc(FETCH_PATH).update({due_paise: duePaise});
    await server.db
      .doc(`billClaims/${largerClaimId}`)
      .set(documents[`billClaims/${claim_id}`]);
    await setPartnerSwitch(server.db, 'next_bill_fetch', 'over_cash_limit');
    expect((await fetchAfterMigration()).history.remaining_paise).toBe(
      duePaise - 84_250,
    );
  });
});
