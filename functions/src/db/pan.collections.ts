import type {PanApplication} from '@contract';

import {defineCollection} from './collection';

export const panApplicationsCollection =
  defineCollection<PanApplication>('panApplications');
