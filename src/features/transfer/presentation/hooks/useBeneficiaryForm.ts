import {useState} from 'react';

import {callFunction} from '@api/call';
import {useIfscLookup} from '@shared/forms/IfscNotice';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {
  beneficiaryFormSchema,
  type CheckedAccount,
} from '../../domain/beneficiary-form';

const EMPTY_FORM = {account_no: '', account_no_repeat: '', ifsc: ''};

/** The account form, up to the result of its name check. */
export function useBeneficiaryForm(remitterId: string) {
  const form = useSchemaForm(beneficiaryFormSchema, EMPTY_FORM);
  const [checkedAccount, setCheckedAccount] = useState<CheckedAccount | null>(
    null,
  );
  const ifscLookup = useIfscLookup(form.watch('ifsc'));

  const nameCheck = useFormSubmit(form, async ({account_no, ifsc}) => {
    const {account_name} = await callFunction('checkBeneficiaryName', {
      remitter_id: remitterId,
      account_no,
      ifsc,
    });
    setCheckedAccount({accountNo: account_no, ifsc, accountName: account_name});
  });

  return {
    form,
    ifscLookup,
    nameCheck,
    skipNameCheck: form.handleSubmit(({account_no, ifsc}) =>
      setCheckedAccount({accountNo: account_no, ifsc, accountName: null}),
    ),
    checkedAccount,
    clearCheckedAccount: () => setCheckedAccount(null),
  };
}
