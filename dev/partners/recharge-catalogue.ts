import type {
  RechargeCatalogue,
  RechargeOperator,
  RechargePlan,
  RechargeService,
} from '@contract';

const CIRCLE_NAMES = [
  'Andhra Pradesh',
  'Assam',
  'Bihar and Jharkhand',
  'Delhi',
  'Gujarat',
  'Haryana',
  'Himachal Pradesh',
  'Jammu and Kashmir',
  'Karnataka',
  'Kerala',
  'Kolkata',
  'Madhya Pradesh',
  'Maharashtra',
  'Mumbai',
  'North East',
  'Odisha',
  'Punjab',
  'Rajasthan',
  'Tamil Nadu',
  'UP East',
  'UP West',
  'West Bengal',
];

function toListItem(name: string) {
  return {id: name.toLowerCase().replaceAll(' ', '-'), name};
}

function buildMobileOperator(name: string): RechargeOperator {
  return {...toListItem(name), service: 'recharge'};
}

function buildDthOperator(
  name: string,
  length: number | null,
  pattern: string | null,
): RechargeOperator {
  return {
    ...toListItem(name),
    service: 'dth',
    subscriber_id_rule: {
      is_numeric: true,
      is_optional: false,
      min_length: length,
      max_length: length,
      pattern,
    },
  };
}

export const SAMPLE_CATALOGUE: RechargeCatalogue = {
  operators: [
    ...['Jio', 'Airtel', 'Vi', 'BSNL'].map(buildMobileOperator),
    buildDthOperator('Tata Play', 10, '^1[0-9]{9}$'),
    buildDthOperator('Airtel Digital TV', 10, '^3[0-9]{9}$'),
    buildDthOperator('Dish TV', 11, '^0[0-9]{10}$'),
    buildDthOperator('Sun Direct', 11, null),
    buildDthOperator('d2h', null, null),
  ],
  circles: CIRCLE_NAMES.map(toListItem),
};

function buildPlan(
  category: string,
  rupees: number,
  validity: string | null,
  benefits: string,
): RechargePlan {
  return {
    category,
    amount_paise: rupees * 100,
    validity,
    description: `Sample plan: ${benefits}`,
  };
}

export const SAMPLE_PLANS: Record<RechargeService, RechargePlan[]> = {
  recharge: [
    buildPlan('Unlimited', 199, '18 days', '1.5 GB a day, unlimited calls'),
    buildPlan('Unlimited', 299, '28 days', '1.5 GB a day, unlimited calls'),
    buildPlan('Unlimited', 349, '28 days', '2 GB a day, unlimited calls'),
    buildPlan('Unlimited', 579, '56 days', '1.5 GB a day, unlimited calls'),
    buildPlan('Unlimited', 859, '84 days', '2 GB a day, unlimited calls'),
    buildPlan('Data', 19, '1 day', '1 GB'),
    buildPlan('Data', 69, '7 days', '6 GB'),
    buildPlan('Data', 219, '30 days', '30 GB'),
    buildPlan('Talktime', 10, null, '₹7.47 talktime'),
    buildPlan('Talktime', 100, null, '₹81.75 talktime'),
    buildPlan('Yearly', 3599, '365 days', '2.5 GB a day, unlimited calls'),
  ],
  dth: [
    buildPlan('Monthly', 249, '1 month', 'Hindi family pack, SD'),
    buildPlan('Monthly', 399, '1 month', 'family and sports pack, HD'),
    buildPlan('Long term', 1399, '6 months', 'Hindi family pack, SD'),
    buildPlan('Long term', 4299, '12 months', 'family and sports pack, HD'),
  ],
};
