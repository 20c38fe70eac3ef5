import {
  addSampleBeneficiary,
  generateRemitterMobile,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';

/** Creates an agent whose shop has one remitter with one verified beneficiary. */
export async function createTransferShop(server, balancePaise = 200_000) {
  const agent = await server.createUser({balancePaise});
  const mobile = generateRemitterMobile();
  const remitter = await verifySampleRemitter(server.db, agent, mobile);
  const beneficiary = await addSampleBeneficiary(agent, remitter.id);
  return {agent, mobile, beneficiary};
}

export async function openRemitter(app, mobile) {
  await app.tap('Money transfer');
  await app.fill("Sender's mobile", mobile);
}

/** From the Dashboard, fills a ₹1,000 transfer and opens its checkout. */
export async function startTransfer(app, mobile) {
  await openRemitter(app, mobile);
  await app.tap(/^SAMPLE HOLDER 89/);
  await app.tap('₹1,000', 'radio');
  await app.tap('Continue');
}

export async function confirmTransfer(app, pin) {
  await app.enterPin(pin);
  await app.tap('Pay ₹1,010');
}

export async function submitTransfer(app, {agent, mobile}) {
  await startTransfer(app, mobile);
  await confirmTransfer(app, agent.pin);
}

export async function fillSentOtp(app, server, mobile) {
  await app.expectText(`Sent by SMS to ${mobile}`);
  await app.fill('OTP', await server.readOtp(mobile));
}
