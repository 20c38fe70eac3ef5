/** From the Dashboard, fills a ₹1,000 withdrawal up to the scan button: four taps. */
export async function fillWithdrawal(app) {
  await app.tap('Aadhaar cash');
  await app.fill('Aadhaar number', '2341 2341 2346');
  await app.tap('State Bank of India', 'radio');
  await app.tap('₹1,000', 'radio');
  await app.tap(/customer agrees/, 'checkbox');
}

export async function submitWithdrawal(app) {
  await fillWithdrawal(app);
  await app.tap(/Scan finger/);
}
