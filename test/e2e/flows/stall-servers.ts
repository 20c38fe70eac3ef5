/** Holds every request to Auth, Firestore and Functions, as a weak signal does. Returns the function that releases them. */
export async function stallServers({page}) {
  const appOrigin = new URL(page.url()).origin;
  let resumeServers;
  const resumed = new Promise(resolve => (resumeServers = resolve));
  await page.route(
    url => url.origin !== appOrigin,
    route => resumed.then(() => route.continue()),
  );
  return resumeServers;
}
