import which from 'which';

/** In order of preference. The headless shell opens a page with much less work. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Launch options for the Chromium in `CHROMIUM_PATH`, or else the one on PATH. */
export function getChromiumLaunchOptions(extraArguments = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath)
    throw new Error(
      'Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.',
    );
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  };
}

/** The headless shell does not fire its change event, so NetInfo must use `online` and `offline`. */
export function removeConnectionApi(page) {
  return page.addInitScript('delete Navigator.prototype.connection');
}
