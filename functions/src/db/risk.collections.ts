import type {AepsEvidence, Coordinates, RiskAlert} from '@contract';

import {defineCollection, type Expiring} from './collection';

export const aepsEvidenceCollection =
  defineCollection<AepsEvidence>('aepsEvidence');
export const riskAlertsCollection = defineCollection<RiskAlert>('riskAlerts');

/** `agentLocations/{uid}`: the rounded locations of the agent's latest AEPS transactions. */
export const agentLocationsCollection = defineCollection<
  Expiring & {locations: Coordinates[]}
>('agentLocations');
