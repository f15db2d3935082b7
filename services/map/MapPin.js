import { FillLayer, LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { Circle, Path, Svg } from 'react-native-svg';
import { buildCirclePolygon } from './geometry';

const TEARDROP_PATH = 'M15 0A15 15 0 0 0 0 15c0 9 9 19 15 27c6-8 15-18 15-27A15 15 0 0 0 15 0Z';
const TIP_ANCHOR = { x: 0.5, y: 1 };

export default function MapPin({ position, radiusM, colors }) {
    return (
        <>
            <ShapeSource id="radius" shape={buildCirclePolygon(position, radiusM)}>
                <FillLayer id="radius-fill" style={{ fillColor: colors.circle, fillOpacity: 0.16 }} />
                <LineLayer id="radius-outline" style={{ lineColor: colors.circle, lineWidth: 2 }} />
            </ShapeSource>
            <MarkerView coordinate={[position.lng, position.lat]} anchor={TIP_ANCHOR} allowOverlap pointerEvents="none">
                <Svg width={30} height={42}>
                    <Path d={TEARDROP_PATH} fill={colors.pin} />
                    <Circle cx={15} cy={15} r={5.5} fill="white" />
                </Svg>
            </MarkerView>
        </>
    );
}
