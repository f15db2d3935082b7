import { Ionicons } from '@react-native-vector-icons/ionicons';
import { setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createMapView } from '../../../services/map/createMapView';
import { buildCirclePolygon, getCircleBounds } from '../../../services/map/geometry';
import { updateOfflinePack } from '../../../services/map/offlinePack';

jest.mock('../../../services/map/offlinePack', () => ({ updateOfflinePack: jest.fn() }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({
    Camera: 'Camera',
    CircleLayer: 'CircleLayer',
    FillLayer: 'FillLayer',
    LineLayer: 'LineLayer',
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    StyleURL: { Street: 'mapbox://styles/mapbox/streets-v11', Dark: 'mapbox://styles/mapbox/dark-v10' },
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
}));

const TOKEN = 'pk.test';
const GYM = { lat: 51.5, lng: -0.12 };
const PROPS = {
    center: GYM,
    pin: null,
    radiusM: 200,
    userPosition: null,
    padding: { top: 72, bottom: 300 },
    colorScheme: 'light',
    colors: { pin: '#7A0064', circle: '#35603F', user: '#0B62A4' },
    accessibilityLabel: 'Map',
    onPress: jest.fn(),
};

async function renderMap(props) {
    const MapView = createMapView(TOKEN);
    await renderAsync(<MapView {...PROPS} {...props} />);
}

function getProps(type) {
    return screen.UNSAFE_getByType(type).props;
}

beforeEach(() => {
    jest.clearAllMocks();
});

describe('initialisation', () => {
    test.each([undefined, null, ''])('returns null for the token %j', (token) => {
        expect(createMapView(token)).toBeNull();
    });

    test('does not call Mapbox before the first mount', () => {
        createMapView(TOKEN);

        expect(setAccessToken).not.toHaveBeenCalled();
    });

    test('creates no map until the token is set', async () => {
        setAccessToken.mockReturnValueOnce(new Promise(() => {}));

        await renderMap();

        expect(setAccessToken).toHaveBeenCalledWith(TOKEN);
        expect(setTelemetryEnabled).not.toHaveBeenCalled();
        expect(screen.toJSON()).toBeNull();
    });

    test('turns telemetry off', async () => {
        await renderMap();

        expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    });
});

describe('map', () => {
    test.each([
        ['light', StyleURL.Street],
        ['dark', StyleURL.Dark],
    ])('in the %s scheme uses %s', async (colorScheme, expectedUrl) => {
        await renderMap({ colorScheme });

        expect(screen.getByLabelText('Map')).toHaveProp('styleURL', expectedUrl);
    });

    test.each(['logoPosition', 'attributionPosition'])('sets %s above the bottom padding', async (propName) => {
        await renderMap();

        expect(getProps('MapView')[propName].bottom).toBeGreaterThan(PROPS.padding.bottom);
    });

    test('reports the position of a press', async () => {
        await renderMap();

        fireEvent.press(screen.getByLabelText('Map'), { geometry: { type: 'Point', coordinates: [21.01, 52.23] } });

        expect(PROPS.onPress).toHaveBeenCalledWith({ lat: 52.23, lng: 21.01 });
    });
});

describe('camera', () => {
    test('fits the radius and a margin inside the padding', async () => {
        await renderMap();

        expect(getProps('Camera')).toMatchObject({
            bounds: getCircleBounds(GYM, 320),
            padding: { paddingTop: 72, paddingBottom: 300 },
        });
    });

    test.each([
        [250, false],
        [0, true],
    ])('animates for %i ms when reduced motion is %s', async (expectedDurationMs, isMotionReduced) => {
        useReducedMotion.mockReturnValue(isMotionReduced);

        await renderMap();

        expect(getProps('Camera').animationDuration).toBe(expectedDurationMs);
    });

    test('shows the world without a center', async () => {
        await renderMap({ center: null });

        expect(getProps('Camera').zoomLevel).toBe(0);
    });
});

describe('overlays', () => {
    test('draws none without a pin or a user position', async () => {
        await renderMap();

        expect(screen.toJSON().children).toMatchObject([{ type: 'Camera' }]);
    });

    test('draws the pin with its tip on the position', async () => {
        await renderMap({ pin: GYM });

        expect(getProps('MarkerView')).toMatchObject({ coordinate: [-0.12, 51.5], anchor: { x: 0.5, y: 0.9375 } });
        expect(getProps(Ionicons).color).toBe(PROPS.colors.pin);
    });

    test('draws the radius around the pin', async () => {
        await renderMap({ pin: GYM, radiusM: 500 });

        expect(getProps('ShapeSource').shape).toEqual(buildCirclePolygon(GYM, 500));
        expect(getProps('LineLayer').style.lineColor).toBe(PROPS.colors.circle);
    });

    test("draws the user's position", async () => {
        await renderMap({ userPosition: GYM });

        expect(getProps('ShapeSource').shape).toEqual({ type: 'Point', coordinates: [-0.12, 51.5] });
        expect(getProps('CircleLayer').style.circleColor).toBe(PROPS.colors.user);
    });
});

describe('offline pack', () => {
    test('is updated once, on unmount, for the last viewed area', async () => {
        await renderMap();
        fireEvent(screen.getByLabelText('Map'), 'mapIdle', { properties: { center: [2.35, 48.85], zoom: 12 } });
        fireEvent(screen.getByLabelText('Map'), 'mapIdle', { properties: { center: [-0.12, 51.5], zoom: 15 } });

        await screen.unmountAsync();

        expect(updateOfflinePack.mock.calls).toEqual([[{ center: GYM, zoom: 15, styleUrl: StyleURL.Street }]]);
    });

    test('is not updated when the map never finished rendering', async () => {
        await renderMap();

        await screen.unmountAsync();

        expect(updateOfflinePack).not.toHaveBeenCalled();
    });
});
