import {SAMPLE_DOCUMENT} from '@dev/seed/pan.seed';
import {expect} from '@test/support/browser-test';

const PHOTO_FILE = {
  name: 'sample.png',
  mimeType: 'image/png',
  buffer: Buffer.from(SAMPLE_DOCUMENT, 'base64'),
};
const PHOTO_LABELS = [
  'Proof of identity',
  'Proof of address',
  'Proof of birth date',
  "Applicant's photo",
  'Signature',
];

/** Completes the three text steps, and ends on Documents. */
export async function fillPanDetails(app) {
  await app.fill('First name', 'Sample');
  await app.fill('Last name (if any)', 'Applicant');
  await app.fill('Date of birth', '15081990');
  await app.tap('Female', 'radio');
  await app.tap('Continue');
  await app.fill("Father's name", 'Sample Father');
  await app.fill("Mother's name", 'Sample Mother');
  await app.fill('Mobile number', '+91 81234 56789');
  await app.fill('Email', 'applicant@example.com');
  await app.tap('Continue');
  await app.fill('House, street and village', '1 Sample Street');
  await app.fill('Town or district', 'Patna');
  await app.fill('PIN code', '800 001');
  await app.select('State', 'Bihar');
  await app.tap('Continue');
}

export async function addPanPhoto(app, label) {
  await app.pickPhoto(label, PHOTO_FILE);
  await expect(app.getByRole('group', label)).toContainText('Photo added');
}

export async function fillPanDocuments(app) {
  for (const label of PHOTO_LABELS) await addPanPhoto(app, label);
  await app.fill('Aadhaar number', '2341 2341 2346');
}

/** Goes from the PAN screen to the review of a new application. */
export async function fillNewPan(app) {
  await app.tap(/^New PAN/);
  await fillPanDetails(app);
  await fillPanDocuments(app);
  await app.tap('Continue');
  await app.expectText('Check and pay');
}

export async function openPanCheckout(app) {
  await app.tap(/^The customer confirms/, 'checkbox');
  await app.tap('Submit for ₹107');
}

export async function payPanFee(app, {pin}) {
  await app.enterPin(pin);
  await app.tap('Pay ₹107');
}

export async function submitNewPan(app, agent) {
  await fillNewPan(app);
  await openPanCheckout(app);
  await payPanFee(app, agent);
}
