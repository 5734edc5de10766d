import { useNetworkState } from 'expo-network';

/** As the device reports it: no request is made to find out. */
export function useHasNoNetwork(): boolean {
  return useNetworkState().isConnected === false;
}
