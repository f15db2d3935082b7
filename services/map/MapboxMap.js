import { MapView, StyleURL } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { parseCoordinates } from './geometry';
import MapCamera from './MapCamera';
import MapPin from './MapPin';
import { updateOfflinePack } from './offlinePack';
import UserPositionDot from './UserPositionDot';

const ORNAMENT_MARGIN = 8;

export default function MapboxMap({
    center,
    pin,
    radiusM,
    userPosition,
    padding,
    colorScheme,
    colors,
    accessibilityLabel,
    onPress,
}) {
    const viewedAreaRef = useRef(null);
    const styleUrl = colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Street;
    // Mapbox's terms require the logo and the attribution to stay visible.
    const ornamentBottom = padding.bottom + ORNAMENT_MARGIN;

    // Updating on unmount costs one download for each visit, not one for each pan.
    useEffect(() => {
        return () => {
            if (viewedAreaRef.current) {
                updateOfflinePack(viewedAreaRef.current);
            }
        };
    }, []);

    function handleMapIdle({ properties }) {
        viewedAreaRef.current = { center: parseCoordinates(properties.center), zoom: properties.zoom, styleUrl };
    }

    return (
        <MapView
            style={StyleSheet.absoluteFill}
            styleURL={styleUrl}
            // An Android SurfaceView ignores the opacity of a screen transition.
            surfaceView={false}
            rotateEnabled={false}
            pitchEnabled={false}
            scaleBarEnabled={false}
            logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
            attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
            accessibilityLabel={accessibilityLabel}
            onPress={({ geometry }) => onPress(parseCoordinates(geometry.coordinates))}
            onMapIdle={handleMapIdle}
        >
            <MapCamera center={center} radiusM={radiusM} padding={padding} />
            {userPosition && <UserPositionDot position={userPosition} color={colors.user} />}
            {pin && <MapPin position={pin} radiusM={radiusM} colors={colors} />}
        </MapView>
    );
}
