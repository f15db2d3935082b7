import { Ionicons } from '@react-native-vector-icons/ionicons';
import { FillLayer, LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { buildCirclePolygon } from './geometry';

const PIN_SIZE = 48;
// The glyph's tip is at 480 of its 512 units.
const TIP_ANCHOR = { x: 0.5, y: 480 / 512 };

export default function MapPin({ position, radiusM, colors }) {
    return (
        <>
            <ShapeSource id="radius" shape={buildCirclePolygon(position, radiusM)}>
                <FillLayer id="radius-fill" style={{ fillColor: colors.circle, fillOpacity: 0.16 }} />
                <LineLayer id="radius-outline" style={{ lineColor: colors.circle, lineWidth: 2 }} />
            </ShapeSource>
            <MarkerView coordinate={[position.lng, position.lat]} anchor={TIP_ANCHOR} allowOverlap pointerEvents="none">
                <Ionicons name="location-sharp" size={PIN_SIZE} color={colors.pin} />
            </MarkerView>
        </>
    );
}
