import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  documentIdSchema,
  mobileSchema,
  otpSchema,
  pinSchema,
} from '../input/identifiers';
import {reasonSchema} from '../input/text';
import type {BusinessSettings} from '../records/settings';
import type {
  Activation,
  KycApproval,
  ShopDetails,
  UserProfile,
} from '../records/user';
import {DAY_MS} from '../time';

const ACTIVATION_LIFETIMES_MS = {invitation: 7 * DAY_MS, reset: 2 * DAY_MS};

export function createActivation(
  kind: Activation['kind'],
  issuedAt: number,
): Activation {
  return {kind, expires_at: issuedAt + ACTIVATION_LIFETIMES_MS[kind]};
}

export function createKycApproval(
  {name, shop_name, state}: Omit<KycApproval, 'approved_at'>,
  approvedAt: number,
): KycApproval {
  return {name, shop_name, state, approved_at: approvedAt};
}

/** Whether the mobile was changed, or a secret was reset, in the day before `now`. */
export function isRecentlyRecovered(
  {recovered_at}: Pick<UserProfile, 'recovered_at'>,
  now: number,
): boolean {
  return recovered_at !== null && now < recovered_at + DAY_MS;
}

/** Whether nothing confirms the mobile yet, so that `user` may correct it and its owner may claim it. */
export function isMobileProvisional(user: UserProfile): boolean {
  return !user.mobile_verified_at && user.kyc_status !== 'approved';
}

export function isSameShop(left: ShopDetails, right: ShopDetails): boolean {
  return left.shop_name === right.shop_name && left.state === right.state;
}

/** Whether the shop's name or state differs from the last approved one. */
export function hasShopChanged(user: UserProfile): boolean {
  return Boolean(user.kyc_approval && !isSameShop(user, user.kyc_approval));
}

export const KYC_PHOTO_FIELDS = ['pan_photo_id', 'shop_photo_id'] as const;
export type KycPhotoField = (typeof KYC_PHOTO_FIELDS)[number];

/** Whether `user` can be approved without a check in person. An approved agent's change needs only the shop's photo. */
export function hasKycEvidence(user: UserProfile): boolean {
  if (user.kyc_status === 'approved') return Boolean(user.shop_photo_id);
  return Boolean(
    user.mobile_verified_at && user.pan_photo_id && user.shop_photo_id,
  );
}

/** Each PAN that more than one of `users` has, with those users. */
export function groupBySharedPan(
  users: UserProfile[],
): [string, UserProfile[]][] {
  const usersByPan = new Map<string, UserProfile[]>();
  for (const user of users)
    usersByPan.set(user.pan, [...(usersByPan.get(user.pan) ?? []), user]);
  return [...usersByPan].filter(([, holders]) => holders.length > 1);
}

/** What limits the approval of an account's PAN. */
export interface PanStanding {
  /** Another live account is approved with it. */
  is_taken: boolean;
  /** An admin rejected or stopped another account with it, so only an admin can approve it. */
  is_restricted: boolean;
}

export const IDENTITY_REFUSALS = [
  'activation_expired',
  'registration_incomplete',
  'mobile_not_claimable',
  'mobile_fixed',
  'kyc_evidence_missing',
  'details_changed',
  'pan_taken',
  'pan_restricted',
] as const;

export const identityCalls = {
  getSupportContact: {
    access: 'public',
    hourlyLimit: 120,
    input: z.object({}),
    result:
      declareResult<
        Pick<
          BusinessSettings,
          'company_name' | 'support_phone' | 'messaging_url'
        >
      >(),
  },
  /** Sends the OTP with which `register` takes a mobile from an account that never verified it. */
  sendClaimOtp: {
    access: 'public',
    hourlyLimit: 60,
    input: z.object({mobile: mobileSchema}),
    result: declareResult(),
  },
  /** `mobile` is the caller's own, or its correction. */
  sendMobileOtp: {
    access: 'user',
    hourlyLimit: 10,
    input: z.object({mobile: mobileSchema}),
    result: declareResult(),
  },
  /** Returns a new session, because Firebase Auth ends the old one when the sign-in address changes. */
  verifyMobile: {
    access: 'user',
    input: z.object({mobile: mobileSchema, otp: otpSchema}),
    result: declareResult<{token: string}>(),
  },
  /** Notifies the old mobile by SMS, and ends the agent's sessions. */
  changeMobile: {
    access: 'admin',
    requiresPin: true,
    input: z.object({
      pin: pinSchema,
      user_id: documentIdSchema,
      mobile: mobileSchema,
      reason: reasonSchema,
    }),
    result: declareResult(),
  },
  renewInvitation: {
    access: 'manager',
    input: z.object({user_id: documentIdSchema}),
    result: declareResult(),
  },
  /** Replaces one photo of an undecided KYC. Without `photo_id`, it removes the photo. */
  saveKycPhoto: {
    access: 'user',
    input: z.object({
      field: z.enum(KYC_PHOTO_FIELDS),
      photo_id: documentIdSchema.nullish(),
    }),
    result: declareResult(),
  },
  getPanStanding: {
    access: 'manager',
    input: z.object({user_id: documentIdSchema}),
    result: declareResult<PanStanding>(),
  },
  /** Asks for the caller's edited shop details to reach the certificate. `decideKyc` approves them. */
  requestShopChange: {
    access: 'agent',
    input: z.object({photo_id: documentIdSchema.nullish()}),
    result: declareResult(),
  },
  /** The KYC stays approved, with its earlier details. */
  rejectShopChange: {
    access: 'manager',
    input: z.object({user_id: documentIdSchema, reason: reasonSchema}),
    result: declareResult(),
  },
} satisfies CallTable;
