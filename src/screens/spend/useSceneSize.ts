import { useSafeAreaFrame } from 'react-native-safe-area-context';

const HEIGHT_FRACTION = 0.4;

/** The side of a Spend scene's square illustration, which leaves room for its text and buttons. */
export function useSceneSize(): number {
  const { width, height } = useSafeAreaFrame();
  return Math.round(Math.min(width, height * HEIGHT_FRACTION));
}
