import type {AepsBank} from '@contract';

const CHIP_COUNT = 4;

/** The agent's most used banks, those with an outage last. Ties keep the partner's order. */
export function selectFrequentBanks(
  banks: AepsBank[],
  useCounts: Record<string, number>,
): AepsBank[] {
  const frequentBanks = [...banks]
    .sort(
      (left, right) => (useCounts[right.id] ?? 0) - (useCounts[left.id] ?? 0),
    )
    .slice(0, CHIP_COUNT);
  return [
    ...frequentBanks.filter(({outage}) => !outage),
    ...frequentBanks.filter(({outage}) => outage),
  ];
}

export function findBank(
  banks: AepsBank[],
  bankId: string,
): AepsBank | undefined {
  return banks.find(({id}) => id === bankId);
}

/** The initials by which people search for a bank, with and without "of": `SBI`, `BOB`. */
export function getBankInitials(name: string): string {
  const initials = name.match(/\b[A-Za-z]/g)?.join('') ?? '';
  return `${initials} ${initials.replace(/[a-z]/g, '')}`;
}
