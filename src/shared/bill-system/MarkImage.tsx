import {Image} from 'react-native';

import type {BillSystemMark} from '@contract';

/** One of the bill system's marks, `height` points high. */
export function MarkImage({
  mark,
  height,
  onLoadEnd,
}: {
  mark: BillSystemMark;
  height: number;
  onLoadEnd?(): void;
}) {
  return (
    <Image
      alt={mark.label}
      aria-label={mark.label}
      source={{uri: `data:image/png;base64,${mark.png_base64}`}}
      resizeMode="contain"
      // A capture during Android's fade-in would print the mark faintly or not at all.
      fadeDuration={0}
      onLoadEnd={onLoadEnd}
      style={{height, width: height * mark.aspect_ratio}}
    />
  );
}
