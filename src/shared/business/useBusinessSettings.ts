import {useMemo} from 'react';

import type {Loadable} from '@api/query-client';
import {useLiveDocument} from '@api/useLive';
import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  DEFAULT_BUSINESS_SETTINGS,
} from '@contract';

export function useBusinessSettings(): Loadable<BusinessSettings> {
  const {
    data: stored,
    error,
    refetch,
  } = useLiveDocument<BusinessSettings>({
    path: `settings/${BUSINESS_SETTINGS_ID}`,
    isSaved: true,
  });
  const data = useMemo(
    () =>
      stored === undefined
        ? undefined
        : {...DEFAULT_BUSINESS_SETTINGS, ...stored},
    [stored],
  );
  return {data, error, refetch};
}
