import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Text, Touchable} from '@components/ui';
import {getLanguageNames} from '@contract';
import {
  setLanguage,
  useAvailableLanguages,
  useLanguage,
} from '@store/preferences.store';
import {colors} from '@theme/tokens';

import {LanguageSheet} from './LanguageSheet';

/** Changes the app's language. The icon identifies it to a user who cannot read the current one. */
export function AppLanguageButton() {
  const {t} = useTranslation();
  const language = useLanguage();
  const availableLanguages = useAvailableLanguages();
  const [isOpen, setIsOpen] = useState(false);
  const {name} = getLanguageNames(language);
  return (
    <>
      <Touchable
        aria-label={`${t('common.language')}: ${name}`}
        className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-surface px-4"
        onPress={() => setIsOpen(true)}>
        <Languages size={20} color={colors.primary.DEFAULT} />
        <Text variant="strong" className="grow">
          {name}
        </Text>
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <LanguageSheet
          title={t('common.language')}
          languages={availableLanguages}
          value={language}
          onSelect={setLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
