import {formatRupees} from '@contract';

/** An unknown figure is never shown as ₹0. */
export function formatKnownRupees(amountPaise: number | undefined): string {
  return amountPaise === undefined ? '…' : formatRupees(amountPaise);
}
