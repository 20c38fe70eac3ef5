import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import type {LostReplyStatus} from '@shared/checkout/useLostReply';

const TITLE_KEYS = {
  unknown: 'checkout.unknownTitle',
  not_received: 'checkout.notReceivedTitle',
} as const;

/** What is known of a request whose reply was lost; renders nothing without a `status`. */
export function LostReplyBanner({status}: {status: LostReplyStatus | null}) {
  const {t} = useTranslation();
  if (!status) return null;
  return (
    <Banner
      tone="pending"
      title={t(TITLE_KEYS[status])}
      message={t(`wallet.lostReply.${status}`)}
    />
  );
}
