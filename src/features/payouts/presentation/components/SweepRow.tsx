import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {ListRow} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {getSweepSource} from '../../data/payouts.sources';
import {describeSweepRule} from '../describe-sweep';

/** The agent's evening sweep, and the way to change it. */
export function SweepRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const sweep = useLiveDocument(getSweepSource(useProfile().id)).data;
  return (
    <ListRow
      icon={Moon}
      iconTone={sweep ? 'primary' : 'neutral'}
      title={t('sweep.title')}
      subtitle={
        sweep === null
          ? t('sweep.off')
          : sweep && describeSweepRule(sweep, language)
      }
      onPress={() => navigation.navigate('PayoutSweep')}
    />
  );
}
