import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third-party host.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports connectivity changes. The initial unknown state counts as online. */
export function subscribeToNetwork(
  onChange: (isOnline: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state =>
    onChange(state.isConnected !== false),
  );
}
