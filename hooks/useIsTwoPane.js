import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 768;

export function useIsTwoPane() {
    return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
}
