import {View, type ViewProps} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

/** A white bordered card whose children are 12 points apart. */
export function Card({className, ...props}: ViewProps) {
  return (
    <View
      className={joinClasses(
        'gap-3 rounded-2xl border border-border bg-surface p-4',
        className,
      )}
      {...props}
    />
  );
}
