import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import {type IfscLookup, ifscSchema} from '@contract';

/** Looks up `text` once it is a whole IFSC; `undefined` until the server has answered. */
export function useIfscLookup(text: string): IfscLookup | undefined {
  const ifsc = ifscSchema.safeParse(text).data;
  return useCallQuery('lookUpIfsc', ifsc ? {ifsc} : null, {staleTime: Infinity})
    .data;
}

/** Names the bank of an IFSC, or says what is wrong with the code. */
export function IfscNotice({lookup}: {lookup: IfscLookup}) {
  const {t} = useTranslation();
  const {bank_name, status} = lookup;
  if (bank_name === null)
    return <Banner tone="danger" message={t('invalid.ifsc_unknown')} />;
  if (status === 'merged')
    return (
      <Banner tone="danger" message={t('invalid.ifsc_merged', {bank_name})} />
    );
  if (status === 'unlisted')
    return (
      <Banner
        tone="pending"
        title={bank_name}
        message={t('transfer.unlistedBranch')}
      />
    );
  return <Banner tone="success" message={bank_name} />;
}
