import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A heading over rows that are 8 points apart. */
export function Section({title, action, children}: SectionProps) {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-3 pb-1">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {action && <Button variant="link" className="-my-3" {...action} />}
      </View>
      {children}
    </View>
  );
}
