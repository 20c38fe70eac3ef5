import type {PillProps} from '@components/ui';
import {
  getLabels,
  type Language,
  type ReceiptRow,
  type UserProfile,
} from '@contract';
import {i18n} from '@i18n/i18n';

/** The state that keeps `user` from working; `undefined` for an active, approved user. */
export function getUserPill(user: UserProfile): PillProps | undefined {
  if (user.status !== 'active')
    return {label: i18n.t(`downline.status.${user.status}`), tone: 'neutral'};
  if (user.kyc_status === 'approved') return undefined;
  return {
    label: i18n.t(`downline.kyc.${user.kyc_status}`),
    tone: user.kyc_status === 'pending' ? 'pending' : 'danger',
  };
}

export function getMobilePill({mobile_verified_at}: UserProfile): PillProps {
  return mobile_verified_at
    ? {label: i18n.t('identity.mobile.verified'), tone: 'success'}
    : {label: i18n.t('identity.mobile.unverified'), tone: 'pending'};
}

/** The registration details of `user` other than the name, for `DetailRows`. */
export function getUserDetailRows(
  user: UserProfile,
  language: Language,
): ReceiptRow[] {
  return [
    {label: i18n.t('common.fields.shopName'), value: user.shop_name},
    {label: i18n.t('common.fields.mobile'), value: user.mobile},
    {label: i18n.t('common.fields.email'), value: user.email},
    {label: i18n.t('common.fields.pan'), value: user.pan},
    {
      label: i18n.t('common.fields.state'),
      value: getLabels(language).states[user.state],
    },
  ].filter(row => row.value);
}

/** Deletion erases the name, so a deleted account gets a fixed one. */
export function getUserName(user: UserProfile): string {
  return user.status === 'deleted' ? i18n.t('downline.deletedName') : user.name;
}
