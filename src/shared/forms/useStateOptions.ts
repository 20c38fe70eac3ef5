import type {Option} from '@components/form';
import {getLabels, STATE_CODES} from '@contract';
import {useLanguage} from '@store/preferences.store';

/** The states, labelled in the current language and searchable in English too. */
export function useStateOptions(): Option[] {
  const language = useLanguage();
  return STATE_CODES.map(code => ({
    value: code,
    label: getLabels(language).states[code],
    keywords: `${code} ${getLabels('en').states[code]}`,
  }));
}
