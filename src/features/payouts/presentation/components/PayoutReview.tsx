import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, ListRow, Section} from '@components/ui';
import {
  getPayoutChangePaise,
  type Payout,
  REVIEW_RESOLUTIONS,
  type ReviewResolution,
} from '@contract';
import {formatWalletChange} from '@shared/business/format-wallet-change';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';

interface Choice {
  /** As it was when the admin chose, so that the server can refuse if it has changed. */
  payout: Payout;
  resolution: ReviewResolution;
}

function describeChange({payout, resolution}: Choice): string {
  return formatWalletChange(
    getPayoutChangePaise(payout, resolution === 'mark_success'),
  );
}

/** Why an instant payout is in review, and the ways to end the review. */
export function PayoutReview({payout}: {payout: Payout}) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<Choice | null>(null);
  const reason = payout.review_reason ?? 'no_answer';
  return (
    <>
      <Banner
        tone="pending"
        title={t(`admin.review.reasons.${reason}.title`)}
        message={t(`admin.review.reasons.${reason}.message`)}
      />
      <Section title={t('admin.review.resolve')}>
        {REVIEW_RESOLUTIONS.map(resolution => (
          <ListRow
            key={resolution}
            title={t(`admin.review.resolutions.${resolution}`)}
            subtitle={t('admin.review.walletChange', {
              change: describeChange({payout, resolution}),
            })}
            onPress={() => setChoice({payout, resolution})}
          />
        ))}
      </Section>
      {choice && (
        <ReasonPinSheet
          title={t(`admin.review.resolutions.${choice.resolution}`)}
          message={t(`admin.review.warnings.${choice.resolution}`)}
          rows={[
            {
              label: t('admin.fields.wallet_change_paise'),
              value: describeChange(choice),
            },
          ]}
          action={confirmation =>
            callFunction('resolvePayoutReview', {
              ...confirmation,
              payout_id: payout.id,
              expected_status: choice.payout.status,
              resolution: choice.resolution,
            })
          }
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
}
