import {
  BILL_CATEGORIES,
  type BillCategory,
  type Biller,
  type BillerField,
} from '@contract';

/** Five generated categories of this size make 20,000 billers. */
const BILLERS_PER_CATEGORY = 4000;
const POSTPAID_OPERATORS = ['Jio', 'Airtel', 'Vi', 'BSNL'];

const REGIONS = [
  {name: 'Maharashtra', state: 'MH'},
  {name: 'National', state: null},
  {name: 'Bihar', state: 'BR'},
  {name: 'Gujarat', state: 'GJ'},
  {name: 'Karnataka', state: 'KA'},
  {name: 'Rajasthan', state: 'RJ'},
  {name: 'Uttar Pradesh', state: 'UP'},
  {name: 'West Bengal', state: 'WB'},
];

export function buildField(
  name: string,
  rule: Partial<BillerField>,
): BillerField {
  return {
    name,
    is_numeric: null,
    is_optional: null,
    min_length: null,
    max_length: null,
    pattern: null,
    ...rule,
  };
}

function buildDigitsField(name: string, min: number, max = min): BillerField {
  return buildField(name, {is_numeric: true, min_length: min, max_length: max});
}

type BillerTemplate = Pick<
  Biller,
  'name' | 'fields' | 'fetch_mode' | 'amount_rule'
>;

/** Together these cover every fetch mode, every amount rule and the faults of real patterns. */
const TEMPLATES: Record<BillCategory, BillerTemplate> = {
  electricity: {
    name: 'Power',
    fetch_mode: 'mandatory',
    amount_rule: 'exact',
    fields: [buildDigitsField('Consumer No.', 12)],
  },
  water: {
    name: 'Water Board',
    fetch_mode: 'mandatory',
    amount_rule: 'at_most',
    fields: [
      // Unanchored.
      buildField('Connection ID', {pattern: '[A-Z0-9]{6,12}'}),
      buildField('Ward / Zone', {is_optional: true, max_length: 20}),
    ],
  },
  gas: {
    name: 'Gas',
    fetch_mode: 'optional',
    amount_rule: 'any',
    // Malformed.
    fields: [{...buildDigitsField('Customer ID', 8, 12), pattern: '^[0-9+$'}],
  },
  insurance: {
    name: 'Life Insurance',
    fetch_mode: 'mandatory',
    amount_rule: 'at_least',
    fields: [
      // Catastrophic for a backtracking engine.
      buildField('Policy Number', {pattern: '^([A-Z0-9]+)+$'}),
      buildField('Date of Birth (DD-MM-YYYY)', {
        pattern: '^\\d{2}-\\d{2}-\\d{4}$',
      }),
    ],
  },
  broadband: {
    name: 'Fibre',
    fetch_mode: 'unsupported',
    amount_rule: 'any',
    fields: [buildField('User ID', {})],
  },
  postpaid: {
    name: 'Postpaid',
    fetch_mode: 'mandatory',
    amount_rule: 'any',
    fields: [buildDigitsField('Postpaid Mobile Number', 10)],
  },
};

/** Generates the billers of `category`, with ids `<category>-1` and up. */
function generateSampleBillers(category: BillCategory): Biller[] {
  const template = TEMPLATES[category];
  const identities =
    category === 'postpaid'
      ? POSTPAID_OPERATORS.map(operator => ({
          name: `Sample ${operator} ${template.name}`,
          state: null,
        }))
      : REGIONS.flatMap(({name, state}) =>
          Array.from(
            {length: BILLERS_PER_CATEGORY / REGIONS.length},
            (_, index) => ({
              name: `Sample ${name} ${template.name} ${index + 1}`,
              state,
            }),
          ),
        );
  return identities.map((identity, index) => ({
    ...template,
    ...identity,
    id: `${category}-${index + 1}`,
    category,
  }));
}

const billersByCategory: Partial<Record<BillCategory, Biller[]>> = {};

/** The billers of `category`, generated on first use. */
export function listSampleBillers(category: BillCategory): Biller[] {
  billersByCategory[category] ??= generateSampleBillers(category);
  return billersByCategory[category];
}

export function findSampleBiller(billerId: string): Biller | null {
  const category = BILL_CATEGORIES.find(name => billerId.startsWith(name));
  if (!category) return null;
  return listSampleBillers(category).find(({id}) => id === billerId) ?? null;
}
