import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True if a line holds little text, because the phone is small or its text size is large. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
