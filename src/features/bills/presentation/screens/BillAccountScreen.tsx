import {useCallQuery} from '@api/useCall';
import {Skeleton} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {BillAccountForm} from '../components/BillAccountForm';

export function BillAccountScreen({route}: RouteProps<'BillAccount'>) {
  const {biller, mobile} = route.params;
  // Never stale, because the fields must not change while the form is open.
  const details = useCallQuery(
    'getBiller',
    {biller_id: biller.id},
    {staleTime: Infinity},
  );

  if (details.data)
    return <BillAccountForm biller={details.data} mobile={mobile} />;
  return (
    <ServiceScreen service="bill" title={biller.name}>
      <QueryView
        query={details}
        skeleton={<Skeleton rowCount={2} rowHeight={88} />}>
        {() => null}
      </QueryView>
    </ServiceScreen>
  );
}
