import { useWindowDimensions } from 'react-native';

/** How far the reader has enlarged text: 1 is the usual size. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
