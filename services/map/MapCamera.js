import { Camera } from '@rnmapbox/maps';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getCircleBounds } from './geometry';

const WORLD_VIEW = { centerCoordinate: [0, 20], zoomLevel: 0 };
const VISIBLE_RADIUS_FACTOR = 1.6;
const ANIMATION_DURATION_MS = 250;

export default function MapCamera({ center, radiusM, padding }) {
    const isMotionReduced = useReducedMotion();
    const view = center ? { bounds: getCircleBounds(center, radiusM * VISIBLE_RADIUS_FACTOR) } : WORLD_VIEW;
    const settings = {
        ...view,
        padding: { paddingTop: padding.top, paddingBottom: padding.bottom, paddingLeft: 0, paddingRight: 0 },
    };
    // Without defaultSettings, the map opens with an animation from the style's own centre.
    const [initialSettings] = useState(settings);

    return (
        <Camera
            {...settings}
            defaultSettings={initialSettings}
            animationMode="easeTo"
            animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        />
    );
}
