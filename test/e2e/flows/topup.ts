/** From the Dashboard, fills a bank deposit. `payee` is the label of a "Paid to" chip. */
export async function fillManualTopup(app, {amount, utr, payee}) {
  await app.tap('Wallet');
  await app.tap('Add money');
  await app.tap('Bank deposit', 'tab');
  await app.fill('Amount', String(amount));
  if (payee) await app.tap(payee, 'radio');
  await app.fill('UTR', utr);
}

/** From the Dashboard, sends a bank deposit request, with `slip` as its photo if given. Ends on the request's screen. */
export async function requestManualTopup(app, {slip, ...fields}) {
  await fillManualTopup(app, fields);
  if (slip) {
    await app.pickPhoto('Slip photo', slip);
    await app.expectText('Photo added');
  }
  await app.tap('Send request');
  await app.expectText('Request sent');
}
