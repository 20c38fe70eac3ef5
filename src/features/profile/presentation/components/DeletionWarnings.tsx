import {useTranslation} from 'react-i18next';

import {Banner, Section} from '@components/ui';
import type {DeletionWarning} from '@contract';
import {useAppNavigation} from '@shared/routes';

const LINKS = {
  cash_unsettled: {titleKey: 'cash.unfinished.title', route: 'Unfinished'},
  pan_in_progress: {titleKey: 'dashboard.tiles.pan', route: 'Pan'},
  payout_recent: {titleKey: 'dashboard.tiles.wallet', route: 'Wallet'},
  coupon_unused: {titleKey: 'dashboard.tiles.wallet', route: 'Wallet'},
} as const;

export function DeletionWarnings({warnings}: {warnings: DeletionWarning[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (warnings.length === 0) return null;
  return (
    <Section title={t('profile.deletion.warningsTitle')}>
      {warnings.map(warning => (
        <Banner
          key={warning}
          tone="neutral"
          message={t(`profile.deletion.warnings.${warning}`)}
          actions={[
            {
              title: t(LINKS[warning].titleKey),
              onPress: () => navigation.navigate(LINKS[warning].route),
            },
          ]}
        />
      ))}
    </Section>
  );
}
