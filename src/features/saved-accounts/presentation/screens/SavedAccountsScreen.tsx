import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCallQuery} from '@api/useCall';
import {Input} from '@components/form';
import {IconButton, MessageCard, Text} from '@components/ui';
import {MAX_SAVED_ACCOUNT_QUERY_LENGTH, type SavedAccount} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {
  formatAccountName,
  SavedAccountRow,
} from '@shared/saved-accounts/SavedAccountRow';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {RemoveAccountSheet} from '../components/RemoveAccountSheet';

export function SavedAccountsScreen({
  route,
  navigation,
}: RouteProps<'SavedAccounts'>) {
  const {t} = useTranslation();
  const {service} = route.params;
  const [searchText, setSearchText] = useState('');
  const [removalTarget, setRemovalTarget] = useState<SavedAccount | null>(null);
  const query = useDebouncedValue(searchText.trim());
  const search = useCallQuery('listSavedAccounts', {service, query});

  const openAccount = (account: SavedAccount) =>
    service === 'bill'
      ? navigation.navigate('SavedBill', {account})
      : navigation.navigate('SavedRecharge', {service, account});
  const emptyCard = query ? (
    <MessageCard
      icon={SearchX}
      title={t('savedAccounts.noMatchTitle')}
      message={t('savedAccounts.noMatchMessage')}
    />
  ) : (
    <MessageCard
      icon={Bookmark}
      title={t('savedAccounts.emptyTitle')}
      message={t('savedAccounts.emptyMessage')}
      action={{
        title: t('savedAccounts.enterDetails'),
        onPress: navigation.goBack,
      }}
    />
  );

  return (
    <AppScreen requiresNetwork title={t('savedAccounts.title')}>
      <Input
        kind="search"
        label={t('common.search')}
        placeholder={t('savedAccounts.searchHint')}
        maxLength={MAX_SAVED_ACCOUNT_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={search}>
        {({accounts, match_count}) => (
          <View className="gap-2">
            {match_count === 0 && emptyCard}
            {match_count > accounts.length && (
              <Text variant="caption">
                {t('savedAccounts.more', {
                  shown: accounts.length,
                  total: match_count,
                })}
              </Text>
            )}
            {accounts.map(account => (
              <SavedAccountRow
                key={account.id}
                account={account}
                onPress={() => openAccount(account)}
                accessory={
                  <IconButton
                    variant="plain"
                    icon={Trash}
                    label={t('savedAccounts.removeLabel', {
                      name: formatAccountName(account),
                    })}
                    onPress={() => setRemovalTarget(account)}
                  />
                }
              />
            ))}
          </View>
        )}
      </QueryView>
      {removalTarget && (
        <RemoveAccountSheet
          service={service}
          account={removalTarget}
          onClose={() => setRemovalTarget(null)}
        />
      )}
    </AppScreen>
  );
}
