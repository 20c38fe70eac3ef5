import {createViteConfig} from '@dev/browser/vite.config';
import {seedSlabs} from '@dev/seed/slabs';
import {sendDevCommand} from '@dev/send-dev-command';
import {createDevDependencies} from '@dev/server/dependencies';

import {TEST_PORTS} from './ports';

/** Builds and serves the browser preview. */
export async function servePreviewBuild() {
  // A static import would make tsx recompile Vite, which breaks the helpers that Vite inlines.
  const {build, preview} = await import('vite');
  const config = createViteConfig(TEST_PORTS);
  await build(config);
  await preview(config);
}

/** Serves the preview on the dev project: it also seeds the slabs and starts the functions worker. */
export async function serveDevProjectPreview() {
  await Promise.all([
    servePreviewBuild(),
    seedSlabs(createDevDependencies().db),
    sendDevCommand(TEST_PORTS, {action: 'getState'}),
  ]);
}
