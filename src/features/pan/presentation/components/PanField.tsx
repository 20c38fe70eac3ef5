import type {ComponentProps} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';

import type {PanFormValues, PanTextField} from '../../domain/pan-form';

export interface StepFieldsProps {
  form: UseFormReturn<PanFormValues, unknown, unknown>;
}

type PanFieldProps = Omit<
  ComponentProps<typeof TextField<PanFormValues, unknown>>,
  'label'
> & {name: PanTextField};

/** A `TextField` that takes its label from `name`. */
export function PanField(props: PanFieldProps) {
  const {t} = useTranslation();
  return <TextField label={t(`pan.fields.${props.name}`)} {...props} />;
}
