import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Text, Touchable} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import type {Tile} from '../tiles';
import {ApprovalsBadge} from './ApprovalsBadge';
import {CouponBadge} from './CouponBadge';
import {TileIcon} from './TileIcon';

/** A single word of these can be wider than a quarter of a small phone. */
const WIDE_LANGUAGES = ['kn', 'ml', 'ta', 'te'];

/** The app's menu: four tiles to a row, or three in a wide language or with large text. */
export function TileGrid({tiles}: {tiles: Tile[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getBlocker = useServiceBlocker();
  const isApproved = useProfile().kyc_status === 'approved';
  const {fontScale} = useWindowDimensions();
  const isWide = WIDE_LANGUAGES.includes(useLanguage()) || fontScale > 1;

  const renderTile = ({name, icon, service, needsKyc, route, params}: Tile) => {
    const blocker =
      needsKyc && !isApproved ? 'kyc_required' : service && getBlocker(service);
    return (
      <View key={name} className={isWide ? 'w-1/3' : 'w-1/4'}>
        <Touchable
          disabled={Boolean(blocker)}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(route, params))
          }
          className="grow items-center gap-1 py-2">
          <TileIcon icon={icon} service={service} isLocked={Boolean(blocker)} />
          <Text
            variant="caption"
            weight="semibold"
            tone="neutral"
            maxFontSizeMultiplier={1.2}
            className="text-center">
            {t(`dashboard.tiles.${name}`)}
          </Text>
          {blocker && (
            <Text variant="caption" className="-mt-1">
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
