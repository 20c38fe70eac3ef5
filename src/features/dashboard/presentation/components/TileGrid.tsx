import {View} from 'react-native';

import {useTextLayout} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';

import type {Tile} from '../tiles';
import {CouponBadge} from './CouponBadge';
import {TileButton} from './TileButton';

const WIDTH_CLASS_BY_COLUMN_COUNT = {2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4'};

/** The app's menu: four tiles to a row, or fewer in a wide language or with large text. */
export function TileGrid({tiles}: {tiles: Tile[]}) {
  const getBlocker = useServiceBlocker();
  const isApproved = useProfile().kyc_status === 'approved';
  const {tileColumnCount} = useTextLayout();

  const getTileBlocker = ({service, otherServices = [], needsKyc}: Tile) => {
    if (needsKyc && !isApproved) return 'kyc_required';
    return service && otherServices.every(getBlocker)
      ? getBlocker(service)
      : null;
  };

  const renderTile = (tile: Tile) => (
    <View
      key={tile.name}
      className={WIDTH_CLASS_BY_COLUMN_COUNT[tileColumnCount]}>
      <TileButton tile={tile} blocker={getTileBlocker(tile)} />
      {tile.name === 'wallet' && <CouponBadge />}
    </View>
  );

  return (
    <View className="flex-row flex-wrap rounded-2xl border border-border bg-surface px-1 py-2">
      {tiles.map(renderTile)}
    </View>
  );
}
