import range from 'lodash/range';
import { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

// All lengths are in metres. One tile repeats in every direction.
const TILE_SIZE = 1440;
const BLOCK_WIDTH = 120;
const BLOCK_HEIGHT = 160;
const STREETS_PATH = [
    ...range(BLOCK_WIDTH / 2, TILE_SIZE, BLOCK_WIDTH).map((x) => `M${x} 0V${TILE_SIZE}`),
    ...range(BLOCK_HEIGHT / 2, TILE_SIZE, BLOCK_HEIGHT).map((y) => `M0 ${y}H${TILE_SIZE}`),
].join('');
const AVENUES_PATH = `M1260 0V${TILE_SIZE}M540 0V${TILE_SIZE}M0 80H${TILE_SIZE}M0 880H${TILE_SIZE}`;
const RIVER_PATH = 'M-720 500Q-360 300 0 500T720 500T1440 500T2160 500';
const RIVER_SPACING = 6 * TILE_SIZE;
const PARKS = [
    { x: 200, y: 110, width: 310, height: 270 },
    { x: 800, y: 1060, width: 320, height: 280 },
];

export default function FakeMapStreets({ anchorPoint, pixelsPerMetre, palette }) {
    const patternProps = {
        patternUnits: 'userSpaceOnUse',
        patternTransform: `translate(${anchorPoint.x} ${anchorPoint.y}) rotate(-15) scale(${pixelsPerMetre})`,
        width: TILE_SIZE,
    };

    return (
        <G>
            <Defs>
                <Pattern id="streets" {...patternProps} height={TILE_SIZE}>
                    <Path d={STREETS_PATH} stroke={palette.street} strokeWidth={11} />
                    <Path d={AVENUES_PATH} stroke={palette.street} strokeWidth={34} />
                    {PARKS.map((park) => (
                        <Rect key={park.x} {...park} rx={24} fill={palette.park} />
                    ))}
                </Pattern>
                <Pattern id="river" {...patternProps} y={-TILE_SIZE} height={RIVER_SPACING}>
                    <Path d={RIVER_PATH} stroke={palette.river} strokeWidth={85} fill="none" />
                </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#streets)" />
            <Rect width="100%" height="100%" fill="url(#river)" />
        </G>
    );
}
