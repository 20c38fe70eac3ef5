import {TEST_PORTS} from '@test/support/ports';

/** Holds every request to Auth, Firestore and Functions, as a weak signal does. Returns the function that releases them. */
export async function stallServers({page}) {
  let resumeServers;
  const resumed = new Promise(resolve => (resumeServers = resolve));
  await page.route(
    url => Number(url.port) !== TEST_PORTS.app,
    route => resumed.then(() => route.continue()),
  );
  return resumeServers;
}
