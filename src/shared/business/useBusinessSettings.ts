import type {Loadable} from '@api/query-client';
import {useLiveDocument} from '@api/useLive';
import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  DEFAULT_BUSINESS_SETTINGS,
} from '@contract';

export function useBusinessSettings(): Loadable<BusinessSettings> {
  const settings = useLiveDocument<BusinessSettings>({
    path: `settings/${BUSINESS_SETTINGS_ID}`,
    isSaved: true,
  });
  return {
    ...settings,
    data: settings.data === null ? DEFAULT_BUSINESS_SETTINGS : settings.data,
  };
}
