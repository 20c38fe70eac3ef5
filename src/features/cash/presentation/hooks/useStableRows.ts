import {useState} from 'react';

import type {Transaction} from '@contract';

/** Every row that `transactions` has held since mounting, in order of arrival, so that none moves under a finger. */
export function useStableRows(transactions: Transaction[]): Transaction[] {
  const [rows, setRows] = useState(transactions);
  const knownIds = new Set(rows.map(({id}) => id));
  const newRows = transactions.filter(({id}) => !knownIds.has(id));
  if (newRows.length > 0) setRows([...rows, ...newRows]);
  return rows;
}
