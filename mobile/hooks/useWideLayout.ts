import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 900;
/** Excludes large phones in landscape, which exceed `MIN_WIDTH`. */
const MIN_HEIGHT = 480;

/** True where two readable columns fit side by side. */
export function useWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH && height >= MIN_HEIGHT;
}
