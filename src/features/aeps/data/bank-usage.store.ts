import {createUserStore} from '@store/persisted.store';

export const useBankUsageStore = createUserStore<{
  useCounts: Record<string, number>;
}>('bank-usage', {useCounts: {}});

export function recordBankUse(bankId: string): void {
  useBankUsageStore.setState(({useCounts}) => ({
    useCounts: {...useCounts, [bankId]: (useCounts[bankId] ?? 0) + 1},
  }));
}
