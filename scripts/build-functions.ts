import {build} from 'esbuild';

import {prepareFunctionsBundle} from './functions-bundle';

const OUTPUT_DIRECTORY = 'functions/lib';

async function buildProductionFunctions(): Promise<void> {
  const {metafile} = await build(
    await prepareFunctionsBundle('functions/src/index.ts', OUTPUT_DIRECTORY),
  );
  const toolingPaths = Object.keys(metafile.inputs).filter(inputPath =>
    /^(dev|test|bench)\//.test(inputPath),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `The production functions contain tooling files: ${toolingPaths.join(', ')}`,
    );
  }
  console.log(`Built the production functions in ${OUTPUT_DIRECTORY}`);
}

void buildProductionFunctions();
