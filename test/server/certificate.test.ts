import {DAY_MS} from '@contract';
import {readPdfPages, readPdfText} from '@test/support/pdf-text';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();

async function fetchPdf(userOptions, language = 'en') {
  const agent = await server.createUser(userOptions);
  return agent.call('getCertificatePdf', {language});
}

test('a later request returns the certificate that the first one issued', async () => {
  const agent = await server.createUser();
  const expected = {
    user_id: agent.id,
    number: 'KH-2027-000001',
    issued_at: server.clock.now(),
  };
  await agent.call('getCertificate', {});
  server.clock.advance(400 * DAY_MS);
  expect(await agent.call('getCertificate', {})).toEqual(expected);
});

test('simultaneous requests issue one distinct number per agent', async () => {
  const agents = [await server.createUser(), await server.createUser()];
  const {results} = await callSimultaneously(8, index =>
    agents[index % 2].call('getCertificate', {}),
  );
  expect(
    new Set(results.map(({user_id, number}) => user_id + number)).size,
  ).toBe(2);
  expect(new Set(results.map(({number}) => number))).toEqual(
    new Set(['KH-2027-000001', 'KH-2027-000002']),
  );
});

test.each(['pending', 'rejected'])(
  'no certificate is issued while KYC is %s',
  async kycStatus => {
    const agent = await server.createUser({kycStatus});
    expect(await getRefusal(agent.call('getCertificate', {}))).toMatchObject({
      reason: 'kyc_required',
    });
  },
);

test('the PDF is refused after an approval is withdrawn', async () => {
  const agent = await server.createUser();
  await agent.call('getCertificate', {});
  await server.db.doc(`users/${agent.id}`).update({kyc_status: 'rejected'});
  expect(
    await getRefusal(agent.call('getCertificatePdf', {language: 'en'})),
  ).toMatchObject({reason: 'kyc_required'});
});

test('the PDF states the agent, role, number, date and disclaimer', async () => {
  expect(readPdfText(await fetchPdf({role: 'distributor'}))).toMatch(
    /Sample Agent Sample Seva Kendra, Maharashtra .*verified distributor.*KH-2027-000001.*10 Mar 2027.*not a government or bank licence/,
  );
});

test('the Hindi PDF shows a Devanagari name', async () => {
  expect(readPdfText(await fetchPdf({name: 'उदाहरण नाम'}, 'hi'))).toMatch(
    /उदाहरण नाम.*तारीख/,
  );
});

test('a Tamil name keeps its script', async () => {
  expect(readPdfText(await fetchPdf({name: 'மாதிரி முருகன்'}))).toContain(
    'மாதிரி முருகன்',
  );
});

test('the longest name and shop name fit on one page in full', async () => {
  const pdf = await fetchPdf({
    name: 'N'.repeat(80),
    shop_name: 'W'.repeat(120),
    state: 'DH',
  });
  const pages = readPdfPages(pdf).map(page => page.replaceAll(' ', ''));
  expect(pages).toEqual([expect.stringMatching(/N{80}W{120},Dadra.*Diu/)]);
});
