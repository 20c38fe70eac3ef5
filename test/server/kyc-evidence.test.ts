import {DAY_MS} from '@contract';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {uploadNoisePhoto} from '@test/support/noise-photo';
import {readPdfText} from '@test/support/pdf-text';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let admin, distributor, retailer;

beforeEach(async () => {
  ({admin, distributor, retailer} = await createNetwork(server, {
    kycStatus: 'pending',
  }));
});

const getReason = async call => (await getRefusal(call)).reason;
const readUser = ({id}) => server.readDocument(`users/${id}`);
const deleteRetailer = () =>
  retailer.call('deleteAccount', buildConfirmation(retailer));

function approveKyc(manager, user = retailer, input = {}) {
  return manager.call('decideKyc', {
    user_id: user.id,
    decision: 'approved',
    reason: 'Checked in person',
    ...input,
  });
}

const rejectKyc = manager =>
  approveKyc(manager, retailer, {decision: 'rejected'});
const approveByEvidence = () =>
  approveKyc(distributor, retailer, {reason: null});

async function addPhoto(field) {
  const photo_id = await uploadNoisePhoto(retailer, 'kyc');
  await retailer.call('saveKycPhoto', {field, photo_id});
  return photo_id;
}

describe('with both photos', () => {
  let photo_id;
  beforeEach(async () => {
    photo_id = await addPhoto('pan_photo_id');
    await addPhoto('shop_photo_id');
  });

  test('an unverified mobile still needs a check in person', async () => {
    expect(await getReason(approveByEvidence())).toBe('kyc_evidence_missing');
    await approveKyc(distributor);
    expect(await listAuditRecords(server, retailer)).toMatchObject([
      {reason: 'Checked in person', details: {kyc_evidence: 'in_person'}},
    ]);
  });

  test('a verified mobile needs no check in person', async () => {
    await server.db
      .doc(`users/${retailer.id}`)
      .update({mobile_verified_at: server.clock.now()});
    await approveByEvidence();
    expect(await listAuditRecords(server, retailer)).toMatchObject([
      {details: {kyc_evidence: 'photos'}},
    ]);
  });

  test.each([approveKyc, rejectKyc])('%p deletes them', async decideKyc => {
    await decideKyc(distributor);
    expect((await server.db.collection('photos').get()).size).toBe(0);
  });

  test('a replaced photo is deleted', async () => {
    await addPhoto('pan_photo_id');
    expect(await getReason(admin.call('getPhoto', {photo_id}))).toBe(
      'not_found',
    );
  });

  test('only the current distributor sees them', async () => {
    const nextDistributor = await server.createUser({role: 'distributor'});
    await admin.call('moveRetailer', {
      pin: admin.pin,
      user_id: retailer.id,
      referral_code: nextDistributor.referralCode,
      reason: 'Sample reason',
    });
    expect(await nextDistributor.call('getPhoto', {photo_id})).toHaveProperty(
      'base64',
    );
    expect(await getReason(distributor.call('getPhoto', {photo_id}))).toBe(
      'not_found',
    );
  });
});

describe('a second account with the same PAN', () => {
  const createDuplicate = () =>
    server.createUser({
      pan: retailer.pan,
      parentId: distributor.id,
      kycStatus: 'pending',
    });

  test('is not approved, even at the same time', async () => {
    const applicants = [retailer, await createDuplicate()];
    const {refusals} = await callSimultaneously(2, index =>
      approveKyc(admin, applicants[index]),
    );
    expect(refusals).toEqual([{reason: 'pan_taken'}]);
  });

  test('is approved once the first is deleted', async () => {
    await approveKyc(admin);
    await deleteRetailer();
    const duplicate = await createDuplicate();
    await approveKyc(distributor, duplicate);
    expect((await readUser(duplicate)).kyc_status).toBe('approved');
  });

  test.each([
    ['stays', () => {}],
    ['is deleted', deleteRetailer],
    [
      'resubmits another PAN',
      () => retailer.call('resubmitKyc', {...retailer, pan: 'ABCPD5678Z'}),
    ],
  ])(
    'needs an admin if one that an admin rejected %s',
    async (_title, changeFirstAccount) => {
      await rejectKyc(admin);
      await changeFirstAccount();
      expect(
        await getReason(approveKyc(distributor, await createDuplicate())),
      ).toBe('pan_restricted');
    },
  );

  test('needs an admin after a held account is deleted, although its PAN is not stored', async () => {
    await approveKyc(distributor);
    await server.db.doc(`wallets/${retailer.id}`).update({is_on_hold: true});
    await deleteRetailer();
    expect(await server.dumpFirestore()).not.toContain(retailer.pan);

    const duplicate = await createDuplicate();
    expect(await getReason(approveKyc(distributor, duplicate))).toBe(
      'pan_restricted',
    );
    await approveKyc(admin, duplicate);
    expect((await readUser(duplicate)).kyc_status).toBe('approved');
  });
});

describe('a shop that is renamed after approval', () => {
  const NEW_NAME = 'State Bank of India Main Branch';
  const fetchCertificateText = async () =>
    readPdfText(await retailer.call('getCertificatePdf', {language: 'en'}));

  beforeEach(async () => {
    await approveKyc(distributor);
    server.clock.advance(DAY_MS);
    await server.db.doc(`users/${retailer.id}`).update({shop_name: NEW_NAME});
    await retailer.call('requestShopChange', {});
  });

  test('keeps its approved name and date on the certificate', async () => {
    expect(await fetchCertificateText()).toMatch(
      /Sample Seva Kendra.*approved on 10 Mar 2027/,
    );
  });

  test('is certified once the change is approved', async () => {
    await approveKyc(distributor);
    expect(await fetchCertificateText()).toMatch(
      /State Bank of India Main Branch.*approved on 11 Mar 2027/,
    );
  });

  test("is for an admin only after an admin's approval", async () => {
    expect((await readUser(retailer)).is_shop_change_for_admin).toBe(false);
    await approveKyc(admin);
    await server.db.doc(`users/${retailer.id}`).update({shop_name: 'Third'});
    await retailer.call('requestShopChange', {});
    expect((await readUser(retailer)).is_shop_change_for_admin).toBe(true);
  });

  test('keeps its KYC if the change is rejected', async () => {
    await distributor.call('rejectShopChange', {
      user_id: retailer.id,
      reason: 'Not a bank',
    });
    expect(await fetchCertificateText()).toContain('Sample Seva Kendra');
  });

  test('is not approved under a name that the approver did not see', async () => {
    const reviewed_shop = {
      shop_name: 'Sample Harmless Name',
      state: retailer.state,
    };
    expect(
      await getReason(approveKyc(distributor, retailer, {reviewed_shop})),
    ).toBe('details_changed');
  });
});
