import type {RouteProps} from '@shared/routes';

import {BillPaymentForm} from '../components/BillPaymentForm';

export function BillPaymentScreen({route}: RouteProps<'BillPayment'>) {
  return <BillPaymentForm order={route.params} />;
}
