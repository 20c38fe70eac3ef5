import {Image} from 'react-native';

import type {BillSystemMark} from '@contract';

/** One of the bill system's marks, `height` points high. */
export function MarkImage({
  mark,
  height,
}: {
  mark: BillSystemMark;
  height: number;
}) {
  return (
    <Image
      alt={mark.label}
      aria-label={mark.label}
      source={{uri: `data:image/png;base64,${mark.png_base64}`}}
      resizeMode="contain"
      style={{height, width: height * mark.aspect_ratio}}
    />
  );
}
