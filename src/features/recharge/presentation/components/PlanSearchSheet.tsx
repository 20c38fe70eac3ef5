import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Input} from '@components/form';
import {Sheet, Text} from '@components/ui';

import {searchPlans} from '../../domain/plans';
import {PlanRows, type PlanRowsProps} from './PlanRows';

/** Searches the plans of every category. */
export function PlanSearchSheet({
  plans,
  onSelect,
  onClose,
}: PlanRowsProps & {onClose(): void}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchPlans(plans, query);
  return (
    <Sheet size="full" title={t('recharge.plans')} onClose={onClose}>
      <Input
        kind="search"
        label={t('recharge.searchPlans')}
        placeholder={t('recharge.searchPlansHint')}
        onChangeText={setQuery}
      />
      {matches.length === 0 && (
        <Text variant="small">{t('common.noMatches')}</Text>
      )}
      <PlanRows
        plans={matches}
        onSelect={plan => {
          onClose();
          onSelect(plan);
        }}
      />
    </Sheet>
  );
}
