import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/** A FlashList cell that drops a layout event after it has unmounted. The list would throw on its stale index. */
export function ListCell({onLayout, ...props}: ViewProps) {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return (
    <View
      {...props}
      onLayout={event => isMounted.current && onLayout?.(event)}
    />
  );
}
