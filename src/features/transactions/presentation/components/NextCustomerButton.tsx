import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from '@components/ui';
import type {AepsService, Service} from '@contract';
import {type RouteName, useAppNavigation} from '@shared/routes';

/** Every Aadhaar service shares the route `Aeps`. */
const FORM_ROUTES = {
  dmt: 'Transfer',
  matm: 'MicroAtm',
  recharge: 'Recharge',
  dth: 'Dth',
  bill: 'Bills',
  pan: 'Pan',
} as const satisfies Record<Exclude<Service, AepsService>, RouteName>;

function hasOwnRoute(service: Service): service is keyof typeof FORM_ROUTES {
  return service in FORM_ROUTES;
}

/** Closes the receipt and any form below it, and opens an empty form for `service`. */
export function NextCustomerButton({
  service,
  variant,
}: Pick<ButtonProps, 'variant'> & {service: Service}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const name = hasOwnRoute(service) ? FORM_ROUTES[service] : 'Aeps';
  // One action, so that a form which asks before it closes holds back all of it.
  const openEmptyForm = () =>
    navigation.dispatch(({routes}) =>
      CommonActions.reset({
        index: 1,
        routes: [{key: routes[0]?.key, name: 'Dashboard'}, {name}],
      }),
    );
  return (
    <Button
      className="flex-auto"
      variant={variant}
      title={t('receipt.nextCustomer')}
      onPress={openEmptyForm}
    />
  );
}
