import {formatRupees} from '@contract';
import {i18n} from '@i18n/i18n';

export function formatWalletChange(changePaise: number): string {
  if (changePaise === 0) return i18n.t('admin.noChange');
  return (changePaise > 0 ? '+' : '−') + formatRupees(Math.abs(changePaise));
}
