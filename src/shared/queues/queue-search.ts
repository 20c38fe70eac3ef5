import {matchesSearch, normalizeCode, rupeesSchema} from '@contract';

/** What a queue's total and search read from one of its items. */
export interface QueueItemFacts {
  agentIds: string[];
  amountPaise?: number;
  /** Any part of one matches, such as the last digits of a UTR. */
  references?: (string | null | undefined)[];
  /** The start of any of its words matches. */
  text?: string;
}

/** `matchingAgentIds` are the users whose name, shop or mobile matches `searchText`. */
export function matchesQueueSearch(
  {agentIds, amountPaise, references = [], text}: QueueItemFacts,
  searchText: string,
  matchingAgentIds: ReadonlySet<string>,
): boolean {
  const code = normalizeCode(searchText);
  return (
    agentIds.some(id => matchingAgentIds.has(id)) ||
    references.some(
      reference => reference && normalizeCode(reference).includes(code),
    ) ||
    (text !== undefined && matchesSearch(text, searchText)) ||
    (amountPaise !== undefined &&
      amountPaise === rupeesSchema.safeParse(searchText).data)
  );
}
