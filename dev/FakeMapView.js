import range from 'lodash/range';
import round from 'lodash/round';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { DEFAULT_RADIUS_M } from '../helpers/constants';
import FakeMapStreets from './FakeMapStreets';
import { createMapProjection } from './mapProjection';

const SIZE_BEFORE_LAYOUT = { width: 390, height: 700 };
const NO_PADDING = { top: 0, bottom: 0 };
const PIN_PATH = 'M0 0C-6 -9 -16 -19 -16 -29A16 16 0 0 1 16 -29C16 -19 6 -9 0 0Z';
const PALETTES = {
    light: { land: '#E8ECE4', street: '#FFFFFF', park: '#CBE5C3', river: '#B7DBEC' },
    dark: { land: '#1E2420', street: '#333C35', park: '#22402B', river: '#1B3A4B' },
};

// Without a center the map shows the world, as a grid of meridians and parallels.
function getGraticulePath({ width, height }) {
    const spacing = width / 12;
    const meridians = range(spacing, width, spacing).map((x) => `M${x} 0V${height}`);
    const parallels = range(spacing, height, spacing).map((y) => `M0 ${y}H${width}`);
    return [...meridians, ...parallels].join('');
}

export default function FakeMapView({
    center,
    pin,
    radiusM,
    userPosition,
    padding = NO_PADDING,
    colorScheme,
    colors,
    accessibilityLabel,
    onPress,
}) {
    const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
    const palette = PALETTES[colorScheme];
    const { pixelsPerMetre, toPoint, toCoordinates } = createMapProjection({
        center,
        radiusM: radiusM ?? DEFAULT_RADIUS_M,
        size,
        padding,
    });

    function getTranslation(coordinates) {
        const { x, y } = toPoint(coordinates);
        return `translate(${x} ${y})`;
    }

    function handleLayout({ nativeEvent: { layout } }) {
        // A browser reports a zero size for a hidden screen.
        if (layout.width > 0) {
            setSize(layout);
        }
    }

    // A browser passes a click event, which has offsetX and offsetY instead of locationX and locationY.
    function handlePress({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) {
        onPress(toCoordinates({ x: locationX ?? offsetX, y: locationY ?? offsetY }));
    }

    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            style={[styles.map, { backgroundColor: palette.land }]}
            onLayout={handleLayout}
            onPress={handlePress}
        >
            <View style={[StyleSheet.absoluteFill, styles.drawing]}>
                <Svg width="100%" height="100%">
                    {!center && <Path d={getGraticulePath(size)} stroke={palette.street} strokeWidth={2} />}
                    {center && (
                        <FakeMapStreets
                            anchorPoint={toPoint({ lat: round(center.lat, 1), lng: round(center.lng, 1) })}
                            pixelsPerMetre={pixelsPerMetre}
                            palette={palette}
                        />
                    )}
                    {userPosition && (
                        <G transform={getTranslation(userPosition)}>
                            <Circle r={15} fill={colors.user} fillOpacity={0.2} />
                            <Circle r={7} fill={colors.user} stroke="#FFFFFF" strokeWidth={2.5} />
                        </G>
                    )}
                    {pin && (
                        <G transform={getTranslation(pin)}>
                            {radiusM > 0 && (
                                <Circle
                                    r={radiusM * pixelsPerMetre}
                                    fill={colors.circle}
                                    fillOpacity={0.15}
                                    stroke={colors.circle}
                                    strokeWidth={2}
                                />
                            )}
                            <Path d={PIN_PATH} fill={colors.pin} />
                            <Circle cy={-29} r={6} fill={palette.street} />
                        </G>
                    )}
                </Svg>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1, overflow: 'hidden' },
    drawing: { pointerEvents: 'none' },
});
