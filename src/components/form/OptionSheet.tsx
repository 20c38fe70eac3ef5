import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Sheet, Text, Touchable} from '@components/ui';
import {matchesSearch} from '@contract';
import {colors} from '@theme/tokens';

import {Input} from './Input';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Further words that a search matches. */
  keywords?: string;
  /** Shown in amber under the label. */
  warning?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: string | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search box. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(({label, keywords = ''}) =>
    matchesSearch(`${label} ${keywords}`, searchText),
  );

  return (
    <Sheet
      title={title}
      size={isSearchable ? 'full' : 'content'}
      onClose={onClose}>
      {isSearchable && (
        <Input
          kind="search"
          label={t('common.search')}
          placeholder={t('common.search')}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 && (
        <Text variant="small">{t('common.noMatches')}</Text>
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            className="min-h-14 flex-row items-center gap-3 border-b border-border"
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}>
            <View className="flex-1">
              <Text>{option.label}</Text>
              {option.warning ? (
                <Text variant="caption" tone="pending">
                  {option.warning}
                </Text>
              ) : null}
            </View>
            {option.value === value && (
              <Check size={20} color={colors.primary.DEFAULT} />
            )}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
