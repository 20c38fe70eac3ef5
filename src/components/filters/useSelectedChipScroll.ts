import {useEffect, useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import {GUTTER} from '@theme/tokens';

/** Scrolls a horizontal `ScrollView` by the least distance that shows the whole chip of `selectedValue`. */
export function useSelectedChipScroll(selectedValue: string | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const frame = selectedValue === null ? undefined : frames[selectedValue];

  useEffect(() => {
    if (!frame || viewportWidth === 0) return;
    const minOffset = frame.x + frame.width + GUTTER - viewportWidth;
    const maxOffset = frame.x - GUTTER;
    const offset = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
    if (offset !== offsetRef.current)
      scrollViewRef.current?.scrollTo({x: offset, animated: false});
  }, [frame, viewportWidth]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: (event: LayoutChangeEvent) =>
        setViewportWidth(event.nativeEvent.layout.width),
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      },
    },
    recordChipLayout: (value: string, event: LayoutChangeEvent) => {
      const {layout} = event.nativeEvent;
      setFrames(previous => ({...previous, [value]: layout}));
    },
  };
}
