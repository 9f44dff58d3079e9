import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** True where two readable columns fit side by side. */
export const useWideLayout = () => useWindowDimensions().width >= WIDE_FROM;
