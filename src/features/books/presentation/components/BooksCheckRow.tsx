import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, ListRow, Text} from '@components/ui';
import {type BooksCheck, formatIst} from '@contract';
import {useLanguage} from '@store/preferences.store';

export function BooksCheckRow({check}: {check: BooksCheck}) {
  const {t} = useTranslation();
  const time = formatIst(check.started_at, 'shortDateTime', useLanguage());
  const subtitle = t('books.summary', {
    time,
    scope: t(`books.scopes.${check.scope}`),
    total: check.wallet_count,
  });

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
      <Card>
        <Text variant="small">{t('books.unbalancedAdvice')}</Text>
        {check.violations.map(({kind, path}, index) => (
          <View key={index}>
            <Text variant="label" tone="danger">
              {t(`books.kinds.${kind}`)}
            </Text>
            <Text selectable variant="caption">
              {path}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
