import {useCallQuery} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {getIstMonth, MINUTE_MS} from '@contract';
import {getUserWalletSource} from '@shared/users/users.sources';
import {useNow} from '@utils/useNow';

import {fetchVolumeInBatch} from '../../data/fetch-volumes';

/** A retailer's balance, and their volume this month. Every result that changes the volume also updates the wallet. */
export function useRetailerFigures(userId: string): {
  balancePaise?: number;
  volumePaise?: number;
} {
  const month = getIstMonth(useNow(MINUTE_MS));
  const wallet = useLiveDocument(getUserWalletSource(userId));
  const isWalletLoading = wallet.data === undefined && !wallet.error;
  const volumes = useCallQuery(
    'getDownlineVolumes',
    isWalletLoading ? null : {user_ids: [userId]},
    {
      revision: [month, wallet.data],
      staleTime: Infinity,
      sendCall: () => fetchVolumeInBatch(userId),
    },
  );
  return {
    balancePaise: wallet.data?.balance_paise,
    volumePaise: volumes.data?.[userId],
  };
}
