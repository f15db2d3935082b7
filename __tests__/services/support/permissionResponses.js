import { Platform } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: true };
export const PERMANENTLY_DENIED = { status: 'denied', granted: false, canAskAgain: false };

export const PRECISE_LOCATION = Platform.select({
    android: { ...GRANTED, android: { accuracy: 'fine' } },
    ios: { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } },
});
export const APPROXIMATE_LOCATION = Platform.select({
    android: { ...GRANTED, android: { accuracy: 'coarse' } },
    ios: { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } },
});
