import { lazy, Suspense } from 'react';

// Importing Mapbox creates its native modules, which a background launch does not need.
async function loadMapboxMap(token) {
    const { setAccessToken, setTelemetryEnabled } = require('@rnmapbox/maps');
    // On Android setTelemetryEnabled creates a map, which crashes until the token is set.
    await setAccessToken(token);
    setTelemetryEnabled(false);
    return require('./MapboxMap');
}

export function createMapView(token) {
    if (!token) {
        return null;
    }
    const MapboxMap = lazy(() => loadMapboxMap(token));

    return function MapView(props) {
        return (
            <Suspense>
                <MapboxMap {...props} />
            </Suspense>
        );
    };
}
