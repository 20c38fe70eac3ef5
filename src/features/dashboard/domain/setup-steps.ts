import {
  type BusinessSettings,
  type CommissionSlab,
  isEnquiryService,
  type Service,
} from '@contract';

/** The screen that completes each step. Only the operator can connect a partner. */
export const SETUP_ROUTES = {
  partners: null,
  account: 'AdminSettings',
  slabs: 'AdminSlabs',
  supportPhone: 'AdminSettings',
  messaging: 'AdminSettings',
  openingBalances: 'AdminBalances',
} as const;
export type SetupStep = keyof typeof SETUP_ROUTES;

export interface Installation {
  settings: BusinessSettings;
  slabs: CommissionSlab[];
  connectedServices: readonly Service[];
  hasOpeningBalance: boolean;
}

/** Partners seldom pay for enquiries, so those need no slab. */
export function listServicesWithoutSlabs({
  connectedServices,
  slabs,
}: Installation): Service[] {
  return connectedServices.filter(
    service =>
      !isEnquiryService(service) &&
      !slabs.some(slab => slab.service === service),
  );
}

export function listOpenSetupSteps(installation: Installation): SetupStep[] {
  const {settings, connectedServices, hasOpeningBalance} = installation;
  const isOpenByStep: Record<SetupStep, boolean> = {
    partners: connectedServices.length === 0,
    account: !settings.company_upi_address && !settings.company_bank_account,
    slabs: listServicesWithoutSlabs(installation).length > 0,
    supportPhone: !settings.support_phone,
    messaging: !settings.messaging_url,
    openingBalances: !hasOpeningBalance,
  };
  return (Object.keys(SETUP_ROUTES) as SetupStep[]).filter(
    step => isOpenByStep[step],
  );
}
