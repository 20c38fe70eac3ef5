import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

export interface NetworkStatus {
  /** The initial unknown state counts as online. */
  isOnline: boolean;
  /** Changes when the phone moves to another Wi-Fi network or carrier, or between the two. */
  networkId: string;
}

function getNetworkId(state: NetInfoState): string {
  if (state.type === 'wifi') return `wifi ${state.details.ipAddress}`;
  if (state.type === 'cellular') return `cellular ${state.details.carrier}`;
  return state.type;
}

/** Reports the current status, and each change. */
export function subscribeToNetwork(
  onChange: (status: NetworkStatus) => void,
): () => void {
  // The default reachability check polls a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(state =>
    onChange({
      isOnline: state.isConnected !== false,
      networkId: getNetworkId(state),
    }),
  );
}
