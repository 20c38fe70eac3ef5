import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@components/ui';
import {useAppNavigation} from '@shared/routes';

export function isBackAction({type}: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}

/** Asks before Back discards typed text. `replace`, `popTo` and `reset` pass, so use one after a save. */
export function DiscardGuard({hasUnsavedText}: {hasUnsavedText: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedText, ({data: {action}}) => {
    if (isBackAction(action)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirm={{
        title: t('common.discard'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
