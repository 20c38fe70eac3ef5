import {useLiveDocument} from '@api/useLive';
import type {Wallet} from '@contract';
import {useProfile} from '@providers/profile.context';

/** The signed-in user's live wallet. */
export function useWallet() {
  return useLiveDocument<Wallet>({
    path: `wallets/${useProfile().id}`,
    isSaved: true,
  });
}
