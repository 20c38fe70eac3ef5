import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Switch, View} from 'react-native';

import {callFunction} from '@api/call';
import {useIsOnline} from '@api/online';
import {ListRow, Text} from '@components/ui';
import {type Service, SERVICES} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';
import {colors} from '@theme/tokens';

import {describeDetails} from '../describe-audit';

const TRACK_COLORS = {true: colors.success.DEFAULT, false: colors.muted};

interface PauseChange {
  service: Service;
  is_paused: boolean;
}

function PauseSheet({change, onClose}: {change: PauseChange; onClose(): void}) {
  const {t} = useTranslation();
  const rows = describeDetails({service: change.service});
  return change.is_paused ? (
    <ReasonPinSheet
      title={t('admin.switches.pause')}
      message={t('adminHome.pause.message')}
      presets={[
        t('adminHome.pause.bankDown'),
        t('adminHome.pause.maintenance'),
      ]}
      rows={rows}
      confirmVariant="danger"
      action={confirmation =>
        callFunction('setServicePaused', {...change, ...confirmation})
      }
      onClose={onClose}
    />
  ) : (
    <PinActionSheet
      title={t('admin.switches.resume')}
      rows={rows}
      action={pin => callFunction('setServicePaused', {...change, pin})}
      onClose={onClose}
    />
  );
}

export function ServiceSwitchesScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const settings = useBusinessSettings();
  const getBlocker = useServiceBlocker();
  const [change, setChange] = useState<PauseChange | null>(null);

  const renderRow = (service: Service, isPaused: boolean) => {
    const isConnected = getBlocker(service) !== 'service_unavailable';
    const state = isPaused ? 'paused' : 'running';
    return (
      <ListRow
        key={service}
        icon={SERVICE_ICONS[service]}
        iconTone={isPaused ? 'pending' : 'primary'}
        title={t(`services.${service}`)}
        subtitle={t(`admin.switches.${isConnected ? state : 'notConnected'}`)}
        accessory={
          <View className="px-3">
            <Switch
              aria-label={t(`services.${service}`)}
              value={!isPaused}
              disabled={!isOnline}
              trackColor={TRACK_COLORS}
              thumbColor={colors.surface}
              onValueChange={isOn => setChange({service, is_paused: !isOn})}
            />
          </View>
        }
      />
    );
  };

  return (
    <AppScreen requiresNetwork title={t('admin.switches.title')}>
      <Text variant="small">{t('admin.switches.introduction')}</Text>
      <QueryView query={settings}>
        {({paused_services}) => (
          <View className="gap-2">
            {SERVICES.map(service =>
              renderRow(service, paused_services.includes(service)),
            )}
          </View>
        )}
      </QueryView>
      {change && <PauseSheet change={change} onClose={() => setChange(null)} />}
    </AppScreen>
  );
}
