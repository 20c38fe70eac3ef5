import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Button, Text, useTextLayout} from '@components/ui';
import {mobileSchema} from '@contract';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {CatalogueSelect} from '../components/CatalogueSelect';
import {CatalogueView} from '../components/CatalogueView';
import {
  ConnectionFields,
  type ConnectionType,
} from '../components/ConnectionFields';
import {DetectionNotice} from '../components/DetectionNotice';
import {RechargeLayout} from '../components/RechargeLayout';
import {SavedAccountsButton} from '../components/SavedAccountsButton';
import {useCatalogue} from '../hooks/useCatalogue';
import {useOperatorSelection} from '../hooks/useOperatorSelection';
import {useRechargeForm} from '../hooks/useRechargeForm';
import type {RechargeTarget} from '../hooks/useRechargeOrder';

export function RechargeScreen({navigation}: RouteProps<'Recharge'>) {
  const {t} = useTranslation();
  const {isStacked} = useTextLayout();
  const [connectionType, setConnectionType] =
    useState<ConnectionType>('prepaid');
  const billBlocker = useServiceBlocker()('bill');
  const catalogue = useCatalogue('recharge');
  const form = useRechargeForm(mobileSchema);
  const mobile = mobileSchema.safeParse(form.watch('number')).data;
  const selection = useOperatorSelection(mobile, catalogue);
  const {operator, circle} = selection;

  const findPostpaidBill = async () => {
    if (await form.trigger('number', {shouldFocus: true}))
      navigation.navigate('Billers', {category: 'postpaid', mobile});
  };
  const connectionFields = (
    <ConnectionFields
      form={form}
      type={connectionType}
      onTypeChange={setConnectionType}
    />
  );

  if (connectionType === 'postpaid') {
    return (
      <AppScreen
        requiresNetwork
        title={t('services.recharge')}
        headerAction={<SavedAccountsButton service="bill" />}
        footer={
          !billBlocker && (
            <Button title={t('recharge.findBill')} onPress={findPostpaidBill} />
          )
        }>
        {connectionFields}
        {billBlocker ? (
          <Banner tone="pending" message={t(`refusals.${billBlocker}`)} />
        ) : (
          <Text variant="small">{t('recharge.postpaidHint')}</Text>
        )}
      </AppScreen>
    );
  }

  const target: RechargeTarget | null =
    mobile && operator && circle
      ? {
          subscriber: {
            service: 'recharge',
            number: mobile,
            operator_id: operator.id,
            circle_id: circle.id,
          },
          rows: [
            {label: t('common.fields.mobile'), value: mobile},
            {
              label: t('recharge.operator'),
              value: `${operator.name}, ${circle.name}`,
            },
          ],
        }
      : null;

  return (
    <RechargeLayout
      service="recharge"
      form={form}
      target={target}
      isCatalogueLoaded={catalogue.isLoaded}>
      {connectionFields}
      <CatalogueView catalogue={catalogue}>
        <View className={isStacked ? 'gap-4' : 'flex-row gap-2'}>
          <View className={isStacked ? 'w-full' : 'flex-[3]'}>
            <CatalogueSelect
              label={t('recharge.operator')}
              items={catalogue.operators}
              selected={operator}
              isSubmitted={form.formState.isSubmitted}
              onChange={selection.chooseOperator}
            />
          </View>
          <View className={isStacked ? 'w-full' : 'flex-[4]'}>
            <CatalogueSelect
              label={t('recharge.circle')}
              items={catalogue.circles}
              selected={circle}
              isSubmitted={form.formState.isSubmitted}
              onChange={selection.chooseCircle}
            />
          </View>
        </View>
      </CatalogueView>
      <DetectionNotice selection={selection} onFindBill={findPostpaidBill} />
    </RechargeLayout>
  );
}
