import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {IconDisc, Text} from '@components/ui';
import {colors} from '@theme/tokens';

import type {EntryPrompt} from '../hooks/useCardEntry';

const ICONS = {
  connecting: Bluetooth,
  insert_card: CreditCard,
  use_chip: CreditCard,
  enter_pin: Lock,
};

/** What the reader is waiting for. */
export function ReaderPromptView({prompt}: {prompt: EntryPrompt}) {
  const {t} = useTranslation();
  return (
    <View role="status" aria-live="polite" className="items-center gap-2 py-3">
      <IconDisc icon={ICONS[prompt]} size={80} />
      <Text variant="title" className="text-center">
        {t(`microAtm.prompts.${prompt}.title`)}
      </Text>
      <Text tone="neutral" className="pb-2 text-center">
        {t(`microAtm.prompts.${prompt}.message`)}
      </Text>
      <ActivityIndicator aria-hidden color={colors.primary.DEFAULT} />
    </View>
  );
}
