import type {ComponentProps} from 'react';
import type {FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {TextField} from '@components/form';
import {otpSchema, partnerOtpSchema} from '@contract';

export const otpFormSchema = z.object({otp: otpSchema});
export const partnerOtpFormSchema = z.object({otp: partnerOtpSchema});
type OtpValues = z.input<typeof otpFormSchema>;

interface OtpFieldProps<Values extends OtpValues, Output> extends Omit<
  ComponentProps<typeof TextField<Values, Output>>,
  'name' | 'kind' | 'label' | 'hint'
> {
  /** The number that the OTP was sent to. */
  mobile: string;
  /** Autofill is offered only for the user's own OTP, which arrives on this phone. */
  recipient: 'user' | 'customer';
}

/** The `otp` field of `form`. */
export function OtpField<Values extends OtpValues, Output>({
  mobile,
  recipient,
  ...props
}: OtpFieldProps<Values, Output>) {
  const {t} = useTranslation();
  return (
    <TextField
      name={'otp' as FieldPath<Values>}
      kind={recipient === 'user' ? 'otp' : 'digits'}
      label={t('common.otp.label')}
      hint={t('common.otp.sentTo', {mobile})}
      {...props}
    />
  );
}
