import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createFieldSchema, type FieldRule} from '@contract';
import {RuleField} from '@shared/forms/RuleField';

import {CatalogueSelect} from '../components/CatalogueSelect';
import {CatalogueView} from '../components/CatalogueView';
import {RechargeLayout} from '../components/RechargeLayout';
import {useCatalogue} from '../hooks/useCatalogue';
import {useRechargeForm} from '../hooks/useRechargeForm';
import type {RechargeTarget} from '../hooks/useRechargeOrder';

/** Applies until an operator is chosen. */
const DEFAULT_RULE: FieldRule = {
  is_numeric: true,
  is_optional: false,
  min_length: null,
  max_length: null,
  pattern: null,
};

export function DthScreen() {
  const {t} = useTranslation();
  const catalogue = useCatalogue('dth');
  const [operatorId, setOperatorId] = useState<string>();
  const operator = catalogue.operators.find(({id}) => id === operatorId);
  const rule =
    operator?.service === 'dth' ? operator.subscriber_id_rule : DEFAULT_RULE;
  const numberSchema = createFieldSchema(rule);
  const form = useRechargeForm(numberSchema);
  const number = numberSchema.safeParse(form.watch('number')).data;

  // Each operator has its own rule, so a change revalidates a typed id.
  const {getValues, trigger} = form;
  useEffect(() => {
    if (getValues('number')) void trigger('number');
  }, [getValues, trigger, operatorId]);

  const target: RechargeTarget | null =
    number && operator
      ? {
          subscriber: {service: 'dth', number, operator_id: operator.id},
          rows: [
            {label: t('recharge.subscriberId'), value: number},
            {label: t('recharge.operator'), value: operator.name},
          ],
        }
      : null;

  return (
    <RechargeLayout
      service="dth"
      form={form}
      target={target}
      isCatalogueLoaded={catalogue.isLoaded}>
      <CatalogueView catalogue={catalogue}>
        <CatalogueSelect
          label={t('recharge.operator')}
          items={catalogue.operators}
          selected={operator}
          isSubmitted={form.formState.isSubmitted}
          onChange={setOperatorId}
        />
      </CatalogueView>
      <RuleField
        form={form}
        name="number"
        label={t('recharge.subscriberId')}
        rule={rule}
      />
    </RechargeLayout>
  );
}
