import {CommonActions} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Text, Touchable} from '@components/ui';
import type {ServiceBlocker} from '@shared/business/useServiceBlocker';
import {useAppNavigation} from '@shared/routes';

import type {Tile} from '../tiles';
import {ApprovalsBadge} from './ApprovalsBadge';
import {TileIcon} from './TileIcon';

interface TileButtonProps {
  tile: Tile;
  blocker: ServiceBlocker | null;
}

/** Memoised, because each change to the wallet renders the grid again, also under other screens. */
export const TileButton = memo(function TileButton({
  tile: {name, icon, service, route, params},
  blocker,
}: TileButtonProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      disabled={Boolean(blocker)}
      onPress={() => navigation.dispatch(CommonActions.navigate(route, params))}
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
  );
});
