import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable, useTextLayout} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {useAppNavigation} from '@shared/routes';

import type {Tile} from '../tiles';
import {ApprovalsBadge} from './ApprovalsBadge';
import {CouponBadge} from './CouponBadge';
import {TileIcon} from './TileIcon';

const WIDTH_CLASS_BY_COLUMN_COUNT = {2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4'};

/** The app's menu: four tiles to a row, or fewer in a wide language or with large text. */
export function TileGrid({tiles}: {tiles: Tile[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getBlocker = useServiceBlocker();
  const isApproved = useProfile().kyc_status === 'approved';
  const {tileColumnCount} = useTextLayout();

  const getTileBlocker = ({service, otherServices = [], needsKyc}: Tile) => {
    if (needsKyc && !isApproved) return 'kyc_required';
    return service && otherServices.every(getBlocker)
      ? getBlocker(service)
      : null;
  };

  const renderTile = (tile: Tile) => {
    const {name, icon, service, route, params} = tile;
    const blocker = getTileBlocker(tile);
    return (
      <View key={name} className={WIDTH_CLASS_BY_COLUMN_COUNT[tileColumnCount]}>
        <Touchable
          disabled={Boolean(blocker)}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(route, params))
          }
          className="grow items-center gap-1 px-0.5 py-2">
          <TileIcon icon={icon} service={service} isLocked={Boolean(blocker)} />
          <Text
            variant="caption"
            weight="semibold"
            tone="neutral"
            className="text-center">
            {t(`dashboard.tiles.${name}`)}
          </Text>
          {blocker && (
            <Text variant="caption" className="-mt-1 text-center">
              {t(`dashboard.blockers.${blocker}`)}
            </Text>
          )}
          {name === 'approvals' && <ApprovalsBadge />}
        </Touchable>
        {name === 'wallet' && <CouponBadge />}
      </View>
    );
  };

  return (
    <View className="flex-row flex-wrap rounded-2xl border border-border bg-surface px-1 py-2">
      {tiles.map(renderTile)}
    </View>
  );
}
