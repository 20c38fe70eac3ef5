import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {listPanDocumentKinds, type PanKind} from '@contract';
import {describeFieldError} from '@i18n/messages';
import {PhotoField} from '@shared/forms/PhotoField';

import {PanField, type StepFieldsProps} from './PanField';

/** The Aadhaar number comes last, because the camera may restart the app and a draft omits it. */
export function DocumentFields({
  form,
  kind,
}: StepFieldsProps & {kind: PanKind}) {
  const {t} = useTranslation();
  return (
    <>
      {listPanDocumentKinds(kind).map(name => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({field, fieldState}) => (
            <PhotoField
              label={t(`pan.documents.${name}`)}
              hint={t(`pan.documentHints.${name}`)}
              error={describeFieldError(fieldState.error)}
              value={field.value ?? ''}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <PanField form={form} name="aadhaar" kind="aadhaar" />
    </>
  );
}
