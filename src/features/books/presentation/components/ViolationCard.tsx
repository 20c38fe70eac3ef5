import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, DetailRows, Text} from '@components/ui';
import {type BooksViolation, formatRupees} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';

function AgentName({userId}: {userId: string}) {
  return <Text variant="strong">{useUserName(userId)}</Text>;
}

export function ViolationCard({violation}: {violation: BooksViolation}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {kind, user_id, path, expected_paise, actual_paise} = violation;
  return (
    <Card>
      <View>
        {user_id && <AgentName userId={user_id} />}
        <Text variant="label" tone="danger">
          {t(`books.kinds.${kind}`)}
        </Text>
      </View>
      {expected_paise !== actual_paise && (
        <DetailRows
          rows={[
            {label: t('books.expected'), value: formatRupees(expected_paise)},
            {label: t('books.actual'), value: formatRupees(actual_paise)},
          ]}
        />
      )}
      <Text selectable variant="caption">
        {path}
      </Text>
      {user_id && (
        <Button
          variant="secondary"
          title={t('books.openLedger')}
          onPress={() =>
            navigation.navigate('AdminWalletHistory', {userId: user_id})
          }
        />
      )}
    </Card>
  );
}
