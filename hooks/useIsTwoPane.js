import { useWindowDimensions } from 'react-native';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

const MIN_TWO_PANE_WIDTH = 768;

// A phone keeps one pane, because a change of layout remounts the editor and closes its sheets.
export function useIsTwoPane() {
    const { width } = useWindowDimensions();
    const isPhoneLandscape = useIsPhoneLandscape();
    return width >= MIN_TWO_PANE_WIDTH && !isPhoneLandscape;
}
