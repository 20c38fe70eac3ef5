import {useState} from 'react';

import type {Language} from '@contract';

import {LanguageSheet} from './LanguageSheet';
import {LanguageTrigger} from './LanguageTrigger';

interface LanguageButtonProps {
  label: string;
  languages: Language[];
  value: Language;
  onSelect(language: Language): void;
}

/** Opens a `LanguageSheet`. */
export function LanguageButton({label, ...sheetProps}: LanguageButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LanguageTrigger
        label={label}
        value={sheetProps.value}
        onPress={() => setIsOpen(true)}
      />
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
