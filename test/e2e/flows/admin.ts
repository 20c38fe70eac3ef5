import {expect} from '@playwright/test';

/** From the admin's Dashboard, opens the console entry called `title`. */
export async function openConsoleEntry(app, title) {
  await app.tap('Admin console');
  await app.tap(new RegExp(`^${title}`));
}

/** From the admin's Dashboard, finds `user` by mobile and opens their screen. */
export async function openUser(app, user) {
  await app.tap('Users');
  await app.fill('Name, shop or mobile', `+91 ${user.mobile}`);
  await expect(app.page.getByRole('button', {name: /\d{10}/})).toHaveCount(1);
  await app.tap(new RegExp(user.mobile));
}

export async function submitReason(app, reason) {
  await app.fill('Reason', reason);
  await app.tap('Continue');
}

/** Completes the open PIN sheet with the PIN of `user`. */
export async function confirmWithPin(app, user, buttonName) {
  await app.enterPin(user.pin);
  await app.tap(buttonName);
}
