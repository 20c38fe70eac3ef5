import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {DetailRows} from '@components/ui';
import {useProfile} from '@providers/profile.context';

export function DistributorRows() {
  const {t} = useTranslation();
  const {parent_id} = useProfile();
  const {data, error} = useCallQuery(
    'getTopupDistributor',
    parent_id ? {} : null,
    {revision: parent_id},
  );

  const describeDistributor = () => {
    if (!parent_id) return t('identity.distributor.none');
    if (!data) return t(error ? 'common.loadFailed' : 'common.loading');
    if (!data.distributor) return t('identity.distributor.inactive');
    return `${data.distributor.name}\n${data.distributor.mobile}`;
  };
  return (
    <DetailRows
      rows={[
        {label: t('common.roles.distributor'), value: describeDistributor()},
      ]}
    />
  );
}
