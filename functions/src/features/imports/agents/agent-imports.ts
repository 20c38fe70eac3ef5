import {computeKeyedHash} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {defineCollection} from '@server/db/collection';

/** `agentImports/{keyed hash of the PAN}`: outlives a changed mobile and a deleted account, so nobody is credited twice. */
const agentImportsCollection = defineCollection<{opening_paise: number}>(
  'agentImports',
);

export function getAgentImportRef(
  {db, secrets}: ServerDependencies,
  pan: string,
) {
  return agentImportsCollection(db).doc(
    computeKeyedHash(secrets, 'agent-import', pan),
  );
}
