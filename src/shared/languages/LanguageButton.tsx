import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';

import {Text, Touchable} from '@components/ui';
import {getLanguageNames, type Language} from '@contract';
import {colors} from '@theme/tokens';

import {LanguageSheet} from './LanguageSheet';

interface LanguageButtonProps {
  label: string;
  languages: Language[];
  value: Language;
  onSelect(language: Language): void;
}

/** Opens a `LanguageSheet`. The icon identifies it to a user who cannot read the current language. */
export function LanguageButton({label, ...sheetProps}: LanguageButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const {name} = getLanguageNames(sheetProps.value);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${name}`}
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
          {...sheetProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
