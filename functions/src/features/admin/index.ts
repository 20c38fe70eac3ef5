import type {adminCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {adjustWallet} from './adjustments';
import {setAgentHold} from './hold';
import {requeryAsAdmin, resolveReview} from './review';
import {setNotice, setServicePaused, updateSettings} from './settings';
import {listSlabOperators} from './slab-operators';
import {deleteSlab, saveSlab} from './slabs';
import {moveRetailer, promoteToDistributor, resetCredentials} from './users';

export const adminHandlers: Handlers<typeof adminCalls> = {
  saveSlab,
  deleteSlab,
  listSlabOperators,
  updateSettings,
  setServicePaused,
  setNotice,
  promoteToDistributor,
  moveRetailer,
  resetCredentials,
  setAgentHold,
  adjustWallet,
  resolveReview,
  requeryTransaction: requeryAsAdmin,
};
