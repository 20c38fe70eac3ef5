import {createViteConfig} from '@dev/browser/vite.config';
import {seedSlabs} from '@dev/seed/slabs';
import {sendDevCommand} from '@dev/send-dev-command';
import {createDevDependencies} from '@dev/server/dependencies';

import {TEST_PORTS} from './ports';

// A static import would make tsx recompile Vite, which breaks the helpers that Vite inlines.
const importVite = () => import('vite');

/** Builds the browser preview for `portSets`, and returns its directory. */
export async function buildPreview(portSets) {
  const config = createViteConfig(TEST_PORTS, portSets);
  await (await importVite()).build(config);
  return config.build.outDir;
}

/** Serves the preview in `KHIDKI_PREVIEW_BUILD`, or a new build. Also seeds the slabs and starts the functions worker. */
export async function servePreviewBuild() {
  const [outDir] = await Promise.all([
    process.env.KHIDKI_PREVIEW_BUILD ?? buildPreview([TEST_PORTS]),
    seedSlabs(createDevDependencies().db),
    sendDevCommand(TEST_PORTS, {action: 'getState'}),
  ]);
  await (
    await importVite()
  ).preview({...createViteConfig(TEST_PORTS), build: {outDir}});
}
