import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useNotice} from '@shared/business/useNotice';

import {useHiddenNoticeStore} from '../../data/hidden-notice.store';

export function NoticeBanner() {
  const {t} = useTranslation();
  const notice = useNotice();
  const hiddenExpiresAt = useHiddenNoticeStore(state => state.expiresAt);
  if (!notice || notice.expires_at === hiddenExpiresAt) return null;
  return (
    <Banner
      tone="primary"
      title={t('dashboard.notice')}
      message={notice.text}
      actions={[
        {
          title: t('dashboard.hideNotice'),
          onPress: () =>
            useHiddenNoticeStore.setState({expiresAt: notice.expires_at}),
        },
      ]}
    />
  );
}
