import { useWindowDimensions } from 'react-native';

// The breakpoints of Material Design's window size classes.
const MIN_MEDIUM_WIDTH = 600;
const MIN_MEDIUM_HEIGHT = 480;

export function useIsPhoneLandscape() {
    const { width, height } = useWindowDimensions();
    return width >= MIN_MEDIUM_WIDTH && height < MIN_MEDIUM_HEIGHT;
}
