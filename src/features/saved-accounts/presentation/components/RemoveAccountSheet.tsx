import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {ConfirmSheet} from '@components/ui';
import type {SavedAccount, SavedAccountService} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {SavedAccountRow} from '@shared/saved-accounts/SavedAccountRow';

interface RemoveAccountSheetProps {
  service: SavedAccountService;
  account: SavedAccount;
  onClose(): void;
}

export function RemoveAccountSheet({
  service,
  account,
  onClose,
}: RemoveAccountSheetProps) {
  const {t} = useTranslation();
  const removal = useMutation({
    async mutationFn() {
      await callFunction('removeSavedAccount', {
        service,
        account_id: account.id,
      });
      await refreshCallQuery('listSavedAccounts');
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('savedAccounts.removeTitle')}
      message={t('savedAccounts.removeMessage')}
      confirm={{
        title: t('savedAccounts.remove'),
        variant: 'danger',
        loading: removal.isPending,
        onPress: removal.mutate,
      }}
      onClose={onClose}>
      <SavedAccountRow account={account} />
      <ErrorBanner error={removal.error} />
    </ConfirmSheet>
  );
}
