import {confirmWithPin} from './admin';

/** Taps `buttonName` and picks `file` (`{file_name, base64}`). */
export async function chooseFile(app, file, buttonName = 'Choose file') {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(buttonName),
  ]);
  await chooser.setFiles({
    name: file.file_name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.base64, 'base64'),
  });
}

/** From a manager's Dashboard, opens the screen that takes a statement. */
export async function openBankStatement(app) {
  await app.tap(/^Approvals/);
  await app.tap('Match a bank statement');
}

export async function approveAllMatched(app, manager) {
  await app.tap(/^Approve all matched/);
  await confirmWithPin(app, manager, /^Approve ₹/);
}
