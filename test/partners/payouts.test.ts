import {utrSchema} from '@contract';

import {
  awaitOutcome,
  buildMoneyRequest,
  buildStatusQuery,
  describeIfConnected,
  pollUntilFinal,
  setUpConformanceTests,
} from './conformance';
import {sandbox} from './sandbox';

const {
  partners: {payouts},
  payoutAccount,
} = sandbox;

setUpConformanceTests([payoutAccount.accountNo]);

describeIfConnected(payouts)('payouts', () => {
  test('the bank_reference of a success is one UTR', async () => {
    const request = {...buildMoneyRequest(), account: payoutAccount};
    const {providerRef} = await awaitOutcome(payouts.submit(request));
    const {payload} = await pollUntilFinal(() =>
      payouts.queryStatus(buildStatusQuery('payout', request, providerRef)),
    );
    expect(utrSchema.safeParse(payload.bank_reference).error).toBeUndefined();
  });
});
