import { CircleLayer, ShapeSource } from '@rnmapbox/maps';

// Mapbox's LocationPuck is not used, because it starts location updates of its own.
export default function UserPositionDot({ position, color }) {
    return (
        <ShapeSource id="user-position" shape={{ type: 'Point', coordinates: [position.lng, position.lat] }}>
            <CircleLayer
                id="user-position-dot"
                style={{ circleRadius: 6, circleColor: color, circleStrokeWidth: 3, circleStrokeColor: 'white' }}
            />
        </ShapeSource>
    );
}
