import type {RefObject} from 'react';
import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

/** Renders a mounted view to a base64 PNG. The view needs `collapsable={false}`. */
export function captureViewAsPng(
  viewRef: RefObject<View | null>,
): Promise<string> {
  return captureRef(viewRef, {format: 'png', result: 'base64'});
}

/** Renders a view that lies outside the screen to a base64 PNG of `size`, in pixels. */
export function captureOffscreenView(
  viewRef: RefObject<View | null>,
  size: {width: number; height: number},
): Promise<string> {
  // iOS takes the size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    width: size.width / scale,
    height: size.height / scale,
  });
}
