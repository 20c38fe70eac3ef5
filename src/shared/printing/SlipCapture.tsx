import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import type {ReceiptDescription} from '@contract';
import {captureOffscreenView} from '@services/capture/capture';
import {SLIP_WIDTH_DOTS} from '@services/printer/encode-picture-slip';

import {SlipLayout} from './SlipLayout';

/** At this scale, 16-point text is as tall as the printer's own. */
const DOTS_PER_POINT = 1.5;
const LAYOUT_WIDTH = SLIP_WIDTH_DOTS / DOTS_PER_POINT;

export interface SlipCaptureRequest {
  receipt: ReceiptDescription;
  onCapture(pngBase64: Promise<string>): void;
}

/** Lays `receipt` out beyond the screen's edge, and captures it at the printer's resolution. */
export function SlipCapture({receipt, onCapture}: SlipCaptureRequest) {
  const viewRef = useRef<View>(null);
  const [layoutHeight, setLayoutHeight] = useState(0);
  const [isMarkLoading, setIsMarkLoading] = useState(Boolean(receipt.mark));

  useEffect(() => {
    if (layoutHeight === 0 || isMarkLoading) return;
    // The layout event can precede the native views by one frame.
    const frameId = requestAnimationFrame(() =>
      onCapture(
        captureOffscreenView(viewRef, {
          width: SLIP_WIDTH_DOTS,
          height: Math.round(layoutHeight * DOTS_PER_POINT),
        }),
      ),
    );
    return () => cancelAnimationFrame(frameId);
  }, [layoutHeight, isMarkLoading, onCapture]);

  return (
    <View
      aria-hidden
      className="absolute top-0"
      style={{left: -2 * LAYOUT_WIDTH, width: LAYOUT_WIDTH}}>
      <View
        ref={viewRef}
        collapsable={false}
        className="bg-surface px-0.5 py-2"
        onLayout={event => setLayoutHeight(event.nativeEvent.layout.height)}>
        <SlipLayout
          receipt={receipt}
          onMarkLoadEnd={() => setIsMarkLoading(false)}
        />
      </View>
    </View>
  );
}
