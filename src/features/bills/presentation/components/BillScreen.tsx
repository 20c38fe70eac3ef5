import type {AppScreenOptions} from '@shared/layout/AppScreen';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {BrandMark} from './BrandMark';

export function BillScreen(props: AppScreenOptions) {
  return (
    <ServiceScreen service="bill" headerAction={<BrandMark />} {...props} />
  );
}
