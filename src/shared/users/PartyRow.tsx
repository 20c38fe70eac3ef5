import Store from 'lucide-react-native/icons/store';

import {ListRow, type ListRowProps} from '@components/ui';
import type {Party} from '@contract';

import {getPartyName} from './party-names';

/** An agent whose profile may be unreadable, as a list row. Other `ListRow` props override the defaults. */
export function PartyRow({
  party,
  ...rowProps
}: {party: Party | null} & Partial<ListRowProps>) {
  return (
    <ListRow
      icon={Store}
      title={getPartyName(party)}
      subtitle={party?.shop_name}
      {...rowProps}
    />
  );
}
