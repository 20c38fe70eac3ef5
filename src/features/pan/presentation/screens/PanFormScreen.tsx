import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@components/ui';
import {isBackAction} from '@shared/forms/DiscardGuard';
import type {RouteProps} from '@shared/routes';

import {hasUnsavedValues, parsePanForm} from '../../domain/pan-form';
import {InputStepForm} from '../components/InputStepForm';
import {ReviewStep} from '../components/ReviewStep';
import {usePanForm} from '../hooks/usePanForm';

export function PanFormScreen({navigation, route}: RouteProps<'PanForm'>) {
  const {t} = useTranslation();
  const {kind, draftId} = route.params;
  const {values, step, previousStep, openStep, openNextStep, updateValues} =
    usePanForm(kind, draftId);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  // The header button, Android's back button and the iOS gesture all go back one step.
  usePreventRemove(
    Boolean(previousStep) || hasUnsavedValues(values),
    ({data: {action}}) => {
      if (!isBackAction(action)) navigation.dispatch(action);
      else if (previousStep) openStep(previousStep);
      else setIsConfirmingExit(true);
    },
  );

  if (step === 'review')
    return (
      <ReviewStep
        draftId={draftId}
        application={parsePanForm(kind, values)}
        onEdit={openStep}
      />
    );
  return (
    <>
      <InputStepForm
        key={step}
        kind={kind}
        step={step}
        initialValues={values}
        onChange={updateValues}
        onComplete={openNextStep}
      />
      {isConfirmingExit && (
        <ConfirmSheet
          title={t('pan.draft.leaveTitle')}
          message={t('pan.draft.leaveMessage')}
          confirm={{
            title: t('pan.draft.leave'),
            variant: 'danger',
            onPress: () => navigation.popTo('Pan'),
          }}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </>
  );
}
