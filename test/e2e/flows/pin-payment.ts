import {expect} from '@playwright/test';

/** Confirms the open checkout sheet, whose button must name `amountText`. */
export async function payWithPin(app, {pin}, amountText) {
  const payButton = app.getButton(`Pay ${amountText}`);
  await expect(payButton).toBeVisible();
  await app.enterPin(pin);
  await payButton.click();
}
