import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * A FlashList cell that gives a late layout event to its current handler, and drops
 * it after unmounting. The list would throw on the index of an earlier handler.
 */
export function ListCell({onLayout, ...props}: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...props} onLayout={event => currentHandler.current?.(event)} />
  );
}
