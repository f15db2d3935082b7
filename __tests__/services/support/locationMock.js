export const Accuracy = { Low: 2, Balanced: 3 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

export const getBackgroundPermissionsAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn();
export const hasServicesEnabledAsync = jest.fn();
export const requestBackgroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const startGeofencingAsync = jest.fn();
export const startLocationUpdatesAsync = jest.fn();
