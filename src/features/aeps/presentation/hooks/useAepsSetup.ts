import {useCallQuery} from '@api/useCall';
import {SECOND_MS} from '@contract';

import type {AepsSetup} from '../../domain/scan-requirements';

/** The longest that a scan waits for the setup. The server enforces the steps in any case. */
const RELOAD_TIMEOUT_MS = 2 * SECOND_MS;

/** Resolves with `undefined` after `RELOAD_TIMEOUT_MS`. */
export type ReloadSetup = () => Promise<AepsSetup | undefined>;

/** The partner's banks and declared steps. */
export function useAepsSetup(isEnabled: boolean) {
  const query = useCallQuery('getAepsSetup', isEnabled ? {} : null, {
    isSaved: true,
  });
  const reloadSetup: ReloadSetup = () =>
    new Promise(resolve => {
      const timer = setTimeout(() => resolve(undefined), RELOAD_TIMEOUT_MS);
      void query.refetch().then(({data}) => {
        clearTimeout(timer);
        resolve(data);
      });
    });
  return {query, reloadSetup};
}
