import {DEFAULT_BUSINESS_SETTINGS} from '@contract';

import {listOpenSetupSteps, listServicesWithoutSlabs} from './setup-steps';

const NEW_INSTALLATION = {
  settings: DEFAULT_BUSINESS_SETTINGS,
  slabs: [],
  connectedServices: ['aeps_cw', 'aeps_be', 'dmt'],
  hasOpeningBalance: false,
};

test('a new installation has every step that an admin can take', () => {
  expect(listOpenSetupSteps(NEW_INSTALLATION)).toEqual([
    'account',
    'slabs',
    'supportPhone',
    'messaging',
    'openingBalances',
  ]);
});

test('an installation without partners is told to connect one', () => {
  expect(
    listOpenSetupSteps({...NEW_INSTALLATION, connectedServices: []}),
  ).toContain('partners');
});

test('only a connected service that moves money needs a slab', () => {
  expect(
    listServicesWithoutSlabs({...NEW_INSTALLATION, slabs: [{service: 'dmt'}]}),
  ).toEqual(['aeps_cw']);
});

test('a finished installation has no step', () => {
  const installation = {
    settings: {
      company_upi_address: 'sample@example',
      support_phone: '18000000000',
      messaging_url: 'https://example.com',
    },
    slabs: [{service: 'dmt'}],
    connectedServices: ['dmt'],
    hasOpeningBalance: true,
  };
  expect(listOpenSetupSteps(installation)).toEqual([]);
});
