import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow, Text} from '@components/ui';
import {type BooksCheck, formatIst} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {ViolationCard} from './ViolationCard';

export function BooksCheckRow({check}: {check: BooksCheck}) {
  const {t} = useTranslation();
  const time = formatIst(check.started_at, 'shortDateTime', useLanguage());
  const subtitle = t(check.is_finished ? 'books.summary' : 'books.progress', {
    time,
    scope: t(`books.scopes.${check.scope}`),
    total: check.wallet_count,
  });

  if (check.violation_count === 0 && !check.is_finished)
    return (
      <ListRow
        icon={Clock}
        iconTone="pending"
        title={t('books.running')}
        subtitle={subtitle}
      />
    );
  if (check.violation_count === 0)
    return (
      <ListRow
        icon={CircleCheck}
        iconTone="success"
        title={t('books.balanced')}
        subtitle={subtitle}
      />
    );
  return (
    <View className="gap-2">
      <ListRow
        icon={CircleAlert}
        iconTone="danger"
        title={t('books.unbalanced', {total: check.violation_count})}
        subtitle={subtitle}
      />
      <Text variant="small">{t('books.unbalancedAdvice')}</Text>
      {check.violations.map((violation, index) => (
        <ViolationCard key={index} violation={violation} />
      ))}
    </View>
  );
}
