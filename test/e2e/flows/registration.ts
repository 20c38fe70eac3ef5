/** Fills the fields that Register and Add retailer share. */
export async function fillAgentDetails(app, mobile) {
  await app.fill('Full name', 'Sample Newcomer');
  await app.fill('Shop name', 'Sample General Store');
  await app.fill('Mobile number', `+91 ${mobile}`);
  await app.fill('Email', 'newcomer@example.com');
  await app.fill('PAN number', 'abcpd1234z');
  await app.select('State', 'Bihar');
}

/** Opens Register on a new install and fills every required field. */
export async function fillRegistration(app, mobile) {
  await app.launch();
  await app.tap(/Register your shop/);
  await fillAgentDetails(app, mobile);
  await app.fill('Password', 'a long password');
}
