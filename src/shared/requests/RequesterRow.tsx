import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {Text} from '@components/ui';
import type {TopupRequest} from '@contract';
import {PartyRow} from '@shared/users/PartyRow';
import {UserRow} from '@shared/users/UserRow';
import {useUser} from '@shared/users/useUser';

/** The agent whose top-up it is. A distributor cannot read the profile of a retailer who has moved, so the request names them. */
export function RequesterRow({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const {data: user, error} = useUser(topup.user_id);
  if (getRefusalDetails(error)?.reason === 'forbidden')
    return (
      <>
        <PartyRow party={topup.requester} />
        <Text variant="small">{t('dues.movedRetailer')}</Text>
      </>
    );
  if (user) return <UserRow user={user} />;
  return topup.requester ? <PartyRow party={topup.requester} /> : null;
}
