import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {Banner, Section, Skeleton} from '@components/ui';
import type {RechargePlan} from '@contract';

import {listPlanCategories} from '../../domain/plans';
import {PlanRows} from './PlanRows';
import {PlanSearchSheet} from './PlanSearchSheet';

interface PlanSectionProps {
  /** `undefined` until loaded. */
  plans: RechargePlan[] | undefined;
  hasError: boolean;
  onRetry(): unknown;
  onSelect(plan: RechargePlan): unknown;
}

/** The operator's plans by category. */
export function PlanSection({
  plans,
  hasError,
  onRetry,
  onSelect,
}: PlanSectionProps) {
  const {t} = useTranslation();
  const [chosenCategory, setChosenCategory] = useState<string>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  if (!plans) {
    return hasError ? (
      <Banner
        tone="neutral"
        message={t('recharge.plansFailed')}
        actions={[{title: t('common.retry'), onPress: onRetry}]}
      />
    ) : (
      <Skeleton rowCount={3} />
    );
  }
  const categories = listPlanCategories(plans);
  const category =
    categories.find(name => name === chosenCategory) ?? categories[0];
  if (category === undefined)
    return <Banner tone="neutral" message={t('recharge.noPlans')} />;

  return (
    <Section
      title={t('recharge.plans')}
      action={{
        title: t('recharge.searchPlans'),
        icon: Search,
        onPress: () => setIsSearchOpen(true),
      }}>
      <ChipGroup
        label={t('recharge.planCategory')}
        options={categories.map(name => ({value: name, label: name}))}
        value={category}
        onChange={setChosenCategory}
      />
      <PlanRows
        plans={plans.filter(plan => plan.category === category)}
        onSelect={onSelect}
      />
      {isSearchOpen && (
        <PlanSearchSheet
          plans={plans}
          onSelect={onSelect}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Section>
  );
}
