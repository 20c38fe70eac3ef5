import {View} from 'react-native';

import {Sheet, Text, Touchable} from '@components/ui';
import {getLanguageNames, type Language} from '@contract';
import {joinClasses} from '@utils/joinClasses';

interface LanguageSheetProps {
  title: string;
  languages: Language[];
  value: Language;
  onSelect(language: Language): void;
  onClose(): void;
}

/** Picks one language and closes. Each is named in its own script, and below that in English. */
export function LanguageSheet({
  title,
  languages,
  value,
  onSelect,
  onClose,
}: LanguageSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap justify-between gap-y-2">
        {languages.map(language => {
          const {name, englishName} = getLanguageNames(language);
          const isSelected = language === value;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              className={joinClasses(
                'min-h-16 min-w-[48.5%] justify-center rounded-xl border px-3 py-1',
                isSelected ? 'border-primary bg-primary-tint' : 'border-border',
              )}
              onPress={() => {
                onSelect(language);
                onClose();
              }}>
              <Text variant="heading" tone={isSelected ? 'primary' : 'ink'}>
                {name}
              </Text>
              {englishName !== name && (
                <Text variant="caption" tone="neutral">
                  {englishName}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
