import type {RefObject} from 'react';
import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

/** Renders a mounted view to a base64 PNG. The view needs `collapsable={false}`. */
export function captureViewAsPng(
  viewRef: RefObject<View | null>,
): Promise<string> {
  return captureRef(viewRef, {format: 'png', result: 'base64'});
}
