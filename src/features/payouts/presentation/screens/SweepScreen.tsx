import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {ChipGroup} from '@components/filters';
import {TextField} from '@components/form';
import {Banner, Button, Section} from '@components/ui';
import {formatRupees, SWEEP_HOURS, type SweepRule} from '@contract';
import {useProfile} from '@providers/profile.context';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {getSweepSource} from '../../data/payouts.sources';
import {
  formatSweepHour,
  sweepFormSchema,
  toSweepFormValues,
} from '../../domain/sweep';
import {describeSweepRule} from '../describe-sweep';

interface SweepChange {
  /** `null` turns the sweep off. */
  rule: SweepRule | null;
}

function SweepPinSheet({rule, onClose}: SweepChange & {onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const rows = rule
    ? [
        {label: t('sweep.time'), value: formatSweepHour(rule.hour, language)},
        {label: t('sweep.keep'), value: formatRupees(rule.keep_paise)},
      ]
    : [{label: t('wallet.status'), value: t('sweep.off')}];
  return (
    <PinActionSheet
      title={t('sweep.title')}
      rows={rows}
      confirmTitle={t(rule ? 'sweep.save' : 'sweep.turnOff')}
      action={pin => callFunction('setSweep', {pin, rule})}
      onSuccess={() => navigation.popTo('Payout', undefined, {merge: true})}
      onClose={onClose}
    />
  );
}

function SweepForm({savedRule}: {savedRule: SweepRule | null}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm(sweepFormSchema, toSweepFormValues(savedRule));
  const [change, setChange] = useState<SweepChange | null>(null);
  return (
    <AppScreen
      requiresNetwork
      title={t('sweep.title')}
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(rule => setChange({rule}))}
        />
      }>
      {savedRule ? (
        <Banner
          tone="success"
          title={t('sweep.on')}
          message={describeSweepRule(savedRule, language)}
          actions={[
            {title: t('sweep.turnOff'), onPress: () => setChange({rule: null})},
          ]}
        />
      ) : (
        <Banner
          tone="neutral"
          title={t('sweep.off')}
          message={t('sweep.introduction')}
        />
      )}
      <TextField
        form={form}
        name="keep_paise"
        kind="amount"
        label={t('sweep.keep')}
        hint={t('sweep.keepHint')}
      />
      <Section title={t('sweep.time')}>
        <ChipGroup
          layout="wrap"
          label={t('sweep.time')}
          options={SWEEP_HOURS.map(hour => ({
            value: String(hour),
            label: formatSweepHour(hour, language),
          }))}
          value={form.watch('hour')}
          onChange={hour => form.setValue('hour', hour, {shouldDirty: true})}
        />
      </Section>
      {change && <SweepPinSheet {...change} onClose={() => setChange(null)} />}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </AppScreen>
  );
}

export function SweepScreen() {
  const {t} = useTranslation();
  const sweep = useLiveDocument(getSweepSource(useProfile().id));
  if (sweep.data !== undefined) return <SweepForm savedRule={sweep.data} />;
  return (
    <AppScreen title={t('sweep.title')}>
      <QueryView query={sweep}>{() => null}</QueryView>
    </AppScreen>
  );
}
