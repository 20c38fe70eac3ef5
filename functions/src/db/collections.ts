import type {
  AuditRecord,
  BusinessSettings,
  CommissionSlab,
  Transaction,
  User,
} from '@contract';

import {defineCollection} from './collection';

/** `remitters/{id}`: server-only, and shared by all agents. */
export interface Remitter {
  id: string;
  mobile: string;
  name: string;
  monthly_limit_paise: number;
  /** The entry of `used_by_month` for the latest month. */
  used_paise: number;
  /** Paise by IST month (`YYYY-MM`). */
  used_by_month: Record<string, number>;
}

/** `mobiles/{mobile}`: makes a mobile number unique among accounts. */
export interface MobileClaim {
  user_id: string;
  /** While the account is being created; `null` once it exists. */
  lease_until: number | null;
}

export const usersCollection = defineCollection<User>('users');
export const mobilesCollection = defineCollection<MobileClaim>('mobiles');
export const transactionsCollection =
  defineCollection<Transaction>('transactions');
export const remittersCollection = defineCollection<Remitter>('remitters');
export const slabsCollection = defineCollection<CommissionSlab>('slabs');
export const settingsCollection =
  defineCollection<BusinessSettings>('settings');
export const auditCollection = defineCollection<AuditRecord>('audit');
