import {Skeleton} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {BillAccountForm} from '../components/BillAccountForm';
import {BillScreen} from '../components/BillScreen';
import {useBiller} from '../hooks/useBiller';

export function BillAccountScreen({route}: RouteProps<'BillAccount'>) {
  const {biller, mobile} = route.params;
  const details = useBiller(biller.id);

  if (details.data)
    return <BillAccountForm biller={details.data} mobile={mobile} />;
  return (
    <BillScreen title={biller.name}>
      <QueryView
        query={details}
        skeleton={<Skeleton rowCount={2} rowHeight={88} />}>
        {() => null}
      </QueryView>
    </BillScreen>
  );
}
