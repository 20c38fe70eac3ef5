import {matchesSearch, type RechargePlan, toRupeesText} from '@contract';

/** In the partner's order. */
export function listPlanCategories(plans: RechargePlan[]): string[] {
  return [...new Set(plans.map(plan => plan.category))];
}

/** Makes `2GB` equal to `2 GB`, and `3,599` equal to `3599`. */
function normalizeQuantities(text: string): string {
  return text.replace(/(\d),(?=\d)/g, '$1').replace(/(\d)(?=[a-z])/gi, '$1 ');
}

/** Matches `query` against price, validity, category and description. */
export function searchPlans(
  plans: RechargePlan[],
  query: string,
): RechargePlan[] {
  return plans.filter(({amount_paise, validity, category, description}) => {
    const text = [
      toRupeesText(amount_paise),
      validity,
      category,
      description,
    ].join(' ');
    return matchesSearch(normalizeQuantities(text), normalizeQuantities(query));
  });
}
