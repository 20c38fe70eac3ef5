import type {ServerDependencies} from './core/dependencies';
import {aepsService} from './features/aeps/aeps.service';
import {billService} from './features/bills/bills.service';
import {microAtmService} from './features/micro-atm/micro-atm.service';
import {panService} from './features/pan/pan.service';
import {rechargeService} from './features/recharge/recharge.service';
import {transferService} from './features/transfer/transfer.service';
import type {EngineDependencies} from './money/payments/service-module';

export const SERVICE_MODULES: EngineDependencies['services'] = {
  aeps_cw: aepsService,
  aeps_cd: {...aepsService, isOptional: true},
  aeps_be: aepsService,
  aeps_ms: aepsService,
  dmt: transferService,
  matm: microAtmService,
  recharge: rechargeService,
  dth: rechargeService,
  bill: billService,
  pan: panService,
};

/** Gives the money engine the features' modules, which it may not import. */
export function addServiceModules(
  dependencies: ServerDependencies,
): EngineDependencies {
  return {...dependencies, services: SERVICE_MODULES};
}
