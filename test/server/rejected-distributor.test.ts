import {istDay} from '@contract';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {createNetwork} from '@test/support/network';
import {uploadNoisePhoto} from '@test/support/noise-photo';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let distributor, retailer, slipId;

beforeEach(async () => {
  const network = await createNetwork(server);
  ({distributor, retailer} = network);
  slipId = await uploadNoisePhoto(retailer, 'slip');
  await retailer.call('requestTopup', {
    ...buildDepositInput(),
    slip_url: slipId,
  });
  await network.admin.call('decideKyc', {
    user_id: distributor.id,
    decision: 'rejected',
    reason: 'Sample reason',
  });
});

describe('a KYC-rejected distributor', () => {
  test.each(['getStatementCsvChunk', 'getStatementPdf'])(
    'is refused %s for their retailer',
    async name => {
      const day = istDay(server.clock.now());
      const input = {
        user_id: retailer.id,
        from_day: day,
        to_day: day,
        language: 'en',
      };
      expect((await getRefusal(distributor.call(name, input))).reason).toBe(
        'kyc_required',
      );
    },
  );

  test("cannot fetch their retailer's slip", async () => {
    expect(
      (await getRefusal(distributor.call('getPhoto', {photo_id: slipId})))
        .reason,
    ).toBe('not_found');
  });

  test('has no valid referral code', async () => {
    const registration = server.callAs(undefined, 'register', {
      name: 'Sample Agent',
      shop_name: 'Sample Shop',
      mobile: '8200000009',
      email: 'sample@example.com',
      pan: 'ABCPD1234Z',
      state: 'MH',
      password: 'sample-password',
      referral_code: distributor.referralCode,
    });
    expect((await getRefusal(registration)).reason).toBe(
      'referral_code_unknown',
    );
  });
});
