import {expect, test} from '@test/support/browser-test';
import {readPdfText} from '@test/support/pdf-text';

async function openCertificate({app, server}, userOptions = {}) {
  await app.signIn(await server.createUser(userOptions));
  await app.tap('Certificate');
}

test.describe('Certificate', {tag: '@certificate'}, () => {
  test('the downloaded PDF has the number shown on screen', async ({
    app,
    server,
  }) => {
    await openCertificate({app, server});
    const number = await app.getText(/^KH-\d{4}-\d{6}$/).textContent();
    await app.auditScreen('certificate');
    const {content} = await app.download('Download PDF');
    expect(readPdfText(content)).toContain(number);
    await app.expectText(`Saved in Downloads: certificate-${number}.pdf`);
  });

  test('a pending KYC explains why there is no certificate', async ({
    app,
    server,
  }) => {
    await openCertificate({app, server}, {kycStatus: 'pending'});
    await app.expectText('Available after KYC approval');
    await app.expectNoText('Download PDF');
    await app.auditScreen('certificate-locked');
  });

  test('offline, a download fails with its cause', async ({app, server}) => {
    await openCertificate({app, server});
    await expect(app.getByTestId('certificate')).toBeVisible();
    await app.setOffline(true);
    await app.expectText('Showing saved data');
    await app.tap('Download PDF');
    await app.expectText('Connect and try again');
    await app.auditScreen('certificate-offline');
  });
});
