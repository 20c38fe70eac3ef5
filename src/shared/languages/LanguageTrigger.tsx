import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';

import {Text, Touchable} from '@components/ui';
import {getLanguageNames, type Language} from '@contract/locales';
import {colors} from '@theme/tokens';

interface LanguageTriggerProps {
  label: string;
  value: Language;
  onPress(): void;
}

/** Names the language `value`. The icon identifies it to a user who cannot read that language. */
export function LanguageTrigger({label, value, onPress}: LanguageTriggerProps) {
  const {name} = getLanguageNames(value);
  return (
    <Touchable
      aria-label={`${label}: ${name}`}
      className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-surface px-4"
      onPress={onPress}>
      <Languages size={20} color={colors.primary.DEFAULT} />
      <Text variant="strong" className="grow">
        {name}
      </Text>
      <ChevronDown size={20} color={colors.muted} />
    </Touchable>
  );
}
