import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';

const PULSE: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: '700ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  rowCount?: number;
  /** In points; the default is the height of a list row. */
  rowHeight?: number;
}

/** Pulsing blocks in the shape of the content that is loading. */
export function Skeleton({rowCount = 4, rowHeight = 68}: SkeletonProps) {
  const {t} = useTranslation();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[PULSE, {gap: 8}]}>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          className="rounded-xl bg-border"
          style={{height: rowHeight}}
        />
      ))}
    </Animated.View>
  );
}
