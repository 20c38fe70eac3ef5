import {STATUS_TIMEOUT_MS} from '@server/partners/deadline';
import {listMoneyPartners} from '@server/partners/partners';

import {
  buildDeadline,
  describeIfConnected,
  setUpConformanceTests,
} from './conformance';
import {sandbox} from './sandbox';

const reportingPartners = listMoneyPartners(sandbox.partners).filter(
  partner => partner.fetchBalance,
);

setUpConformanceTests();

describeIfConnected(reportingPartners[0])('fetchBalance', () => {
  test('returns integer paise', async () => {
    const balances = await Promise.all(
      reportingPartners.map(partner =>
        partner.fetchBalance(buildDeadline(STATUS_TIMEOUT_MS)),
      ),
    );
    expect(balances.filter(balance => !Number.isSafeInteger(balance))).toEqual(
      [],
    );
  });
});
