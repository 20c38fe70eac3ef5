import type {Option} from '@components/form';
import {STATE_CODES, STATE_NAMES} from '@contract';
import {useLanguage} from '@store/preferences.store';

/** The states, labelled in the current language and searchable in English too. */
export function useStateOptions(): Option[] {
  const language = useLanguage();
  return STATE_CODES.map(code => ({
    value: code,
    label: STATE_NAMES[code][language],
    keywords: `${code} ${STATE_NAMES[code].en}`,
  }));
}
