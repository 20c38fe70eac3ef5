import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';

import {IconDisc} from '@components/ui';
import {MarkImage} from '@shared/bill-system/MarkImage';
import {useBillSystem} from '@shared/bill-system/useBillSystem';
import {useCapabilities} from '@shared/business/useCapabilities';

import type {Tile} from '../tiles';

const ICON_SIZE = 48;
const MAX_MARK_WIDTH = 68;

/** The bill system requires its mark on the button that opens bills. */
function BillsIcon({icon}: Pick<Tile, 'icon'>) {
  const hasMarks = useCapabilities()?.has_bill_marks ?? false;
  const mark = useBillSystem(hasMarks)?.marks?.brand;
  if (!mark) return <IconDisc icon={icon} tone="primary" size={ICON_SIZE} />;
  return (
    <View className="justify-center" style={{height: ICON_SIZE}}>
      <MarkImage
        mark={mark}
        height={Math.min(ICON_SIZE, MAX_MARK_WIDTH / mark.aspect_ratio)}
      />
    </View>
  );
}

export function TileIcon({
  icon,
  service,
  isLocked,
}: Pick<Tile, 'icon' | 'service'> & {isLocked: boolean}) {
  if (service === 'bill' && !isLocked) return <BillsIcon icon={icon} />;
  return (
    <IconDisc
      icon={isLocked ? Lock : icon}
      tone={service && !isLocked ? 'primary' : 'neutral'}
      size={ICON_SIZE}
    />
  );
}
