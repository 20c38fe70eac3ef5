import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';
import type {PanKind} from '@contract';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import {joinClasses} from '@utils/joinClasses';

import {listSteps, type PanStep} from '../../domain/pan-form';

interface StepScreenProps {
  kind: PanKind;
  step: PanStep;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every step: progress, heading and hint. */
export function StepScreen({kind, step, footer, children}: StepScreenProps) {
  const {t} = useTranslation();
  const steps = listSteps(kind);
  const stepIndex = steps.indexOf(step);
  return (
    <ServiceScreen
      service="pan"
      requiresNetwork={step === 'review'}
      title={t(`pan.kinds.${kind}`)}
      footer={footer}>
      <View className="gap-1">
        <View aria-hidden className="flex-row gap-1 pb-2">
          {steps.map((name, index) => (
            <View
              key={name}
              className={joinClasses(
                'h-1 flex-1 rounded-full',
                index <= stepIndex ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="heading" className="shrink">
            {t(`pan.steps.${step}`)}
          </Text>
          <Text variant="caption">
            {t('pan.stepCount', {number: stepIndex + 1, total: steps.length})}
          </Text>
        </View>
        <Text variant="small">{t(`pan.stepHints.${step}`)}</Text>
      </View>
      {children}
    </ServiceScreen>
  );
}
