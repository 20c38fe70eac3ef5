/** From the Dashboard to the reader pairing sheet, with ₹1,000 entered. */
export async function enterCardAmount(app) {
  await app.tap('Micro ATM');
  await app.fill('Amount', '1000');
  await app.tap('Read card for ₹1,000');
}

/** Starts a ₹1,000 card withdrawal on a phone with no paired reader. */
export async function startCardWithdrawal(app) {
  await enterCardAmount(app);
  await app.tap(/^Sample Reader/);
}

/** The dev panel's latest device event, such as a printed slip. */
export function getDeviceEvent(app) {
  return app.page.getByTestId('device-event');
}
