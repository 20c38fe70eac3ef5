import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card, IconDisc, Text, useTextLayout} from '@components/ui';

interface DeviceCardProps {
  icon: LucideIcon;
  title: string;
  status: string;
  isSetUp?: boolean;
  children?: ReactNode;
}

/** One device: its name and status, over its actions. */
export function DeviceCard({
  icon,
  title,
  status,
  isSetUp,
  children,
}: DeviceCardProps) {
  const {isCramped} = useTextLayout();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isCramped && (
          <IconDisc icon={icon} tone={isSetUp ? 'success' : 'neutral'} />
        )}
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="small" aria-live="polite">
            {status}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
