import type {ReactNode} from 'react';
import type {FieldPath, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SelectField, TextField} from '@components/form';
import type {AgentDetails} from '@contract';

import {useStateOptions} from './useStateOptions';

type AgentDetailsInput = Record<keyof AgentDetails, string>;

export const EMPTY_AGENT_DETAILS: AgentDetailsInput = {
  name: '',
  shop_name: '',
  mobile: '',
  email: '',
  pan: '',
  state: '',
};

/** The fields of `agentDetailsSchema`. */
export function AgentDetailsFields<Values extends AgentDetailsInput, Output>({
  form,
  hasMobile = true,
  mobileNotice,
}: {
  form: UseFormReturn<Values, unknown, Output>;
  /** False for an existing account, whose mobile is its sign-in identifier. */
  hasMobile?: boolean;
  /** Shown under the mobile field. */
  mobileNotice?: ReactNode;
}) {
  const {t} = useTranslation();
  const toPath = (name: keyof AgentDetails) => name as FieldPath<Values>;
  return (
    <>
      <TextField
        form={form}
        name={toPath('name')}
        nextName={toPath('shop_name')}
        kind="name"
        label={t('common.fields.name')}
      />
      <TextField
        form={form}
        name={toPath('shop_name')}
        nextName={toPath(hasMobile ? 'mobile' : 'email')}
        kind="name"
        label={t('common.fields.shopName')}
      />
      {hasMobile && (
        <TextField
          form={form}
          name={toPath('mobile')}
          nextName={toPath('email')}
          kind="mobile"
          label={t('common.fields.mobile')}
        />
      )}
      {mobileNotice}
      <TextField
        form={form}
        name={toPath('email')}
        nextName={toPath('pan')}
        kind="email"
        label={t('common.fields.email')}
      />
      <TextField
        form={form}
        name={toPath('pan')}
        kind="code"
        label={t('common.fields.pan')}
      />
      <SelectField
        form={form}
        name={toPath('state')}
        label={t('common.fields.state')}
        options={useStateOptions()}
      />
    </>
  );
}
