import {DAY_MS} from '@contract';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {createNoisePhoto, uploadNoisePhoto} from '@test/support/noise-photo';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const DAILY_UPLOAD_LIMIT = 20;

const server = setUpTestServer();
let distributor;
let retailer;

beforeEach(async () => {
  distributor = await server.createUser({role: 'distributor'});
  retailer = await server.createUser({parentId: distributor.id});
});

const uploadSlip = photo =>
  retailer.call('uploadPhoto', {purpose: 'slip', photo});
const fetchSlip = (user, topup) =>
  user.call('getPhoto', {photo_id: topup.slip_url});

async function requestWithSlip(overrides = {}) {
  const slipId = await uploadNoisePhoto(retailer);
  return retailer.call('requestTopup', {
    ...buildDepositInput(),
    slip_url: slipId,
    ...overrides,
  });
}

test('the owner fetches the bytes that they uploaded', async () => {
  const base64 = createNoisePhoto().buffer.toString('base64');
  const {id} = await uploadSlip(base64);
  expect(await retailer.call('getPhoto', {photo_id: id})).toEqual({base64});
});

test('a retried upload returns the same id', async () => {
  const base64 = createNoisePhoto().buffer.toString('base64');
  const first = await uploadSlip(base64);
  expect(await uploadSlip(base64)).toEqual(first);
});

test.each([
  ['photo_too_large', `/9j/${'A'.repeat(1_000_000)}`],
  ['photo_type', Buffer.from('%PDF-1.7').toString('base64')],
])('an upload is refused with %s', async (code, base64) => {
  expect(await getRefusal(uploadSlip(base64))).toEqual({
    reason: 'invalid_input',
    field: 'photo',
    code,
  });
});

test('the upload quota lasts one day', async () => {
  for (let index = 0; index < DAILY_UPLOAD_LIMIT; index++)
    await uploadNoisePhoto(retailer);
  expect((await getRefusal(uploadNoisePhoto(retailer))).reason).toBe(
    'photo_quota',
  );
  server.clock.advance(DAY_MS);
  expect(await uploadNoisePhoto(retailer)).toEqual(expect.any(String));
});

test('the approver can fetch the slip', async () => {
  expect(await fetchSlip(distributor, await requestWithSlip())).toHaveProperty(
    'base64',
  );
});

test('an admin can fetch the slip', async () => {
  const admin = await server.createUser({role: 'admin'});
  expect(await fetchSlip(admin, await requestWithSlip())).toHaveProperty(
    'base64',
  );
});

test.each(['retailer', 'distributor'])(
  'an unrelated %s cannot fetch the slip',
  async role => {
    const unrelatedUser = await server.createUser({role});
    expect(
      (await getRefusal(fetchSlip(unrelatedUser, await requestWithSlip())))
        .reason,
    ).toBe('not_found');
  },
);

test('the distributor cannot fetch the slip of a deposit to the company', async () => {
  const topup = await requestWithSlip({payee: 'company'});
  expect((await getRefusal(fetchSlip(distributor, topup))).reason).toBe(
    'not_found',
  );
});

test("another user's photo cannot be attached", async () => {
  const slip_url = await uploadNoisePhoto(distributor);
  expect((await getRefusal(requestWithSlip({slip_url}))).reason).toBe(
    'photo_missing',
  );
});

test('attaching a photo cancels its TTL', async () => {
  const slip_url = await uploadNoisePhoto(retailer);
  const readTtl = async () =>
    (await server.readDocument(`photos/${slip_url}`)).delete_at;
  expect(await readTtl()).not.toBeNull();
  await requestWithSlip({slip_url});
  expect(await readTtl()).toBeNull();
});
