import uniqBy from 'lodash/uniqBy';
import { FAKE_PLACES } from '../fakePlaces';
import { START_POSITION } from '../sampleData';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';
import { useDeviceValue } from './useDeviceValue';

const DISTANT_POSITION = { lat: 51.75, lng: -0.34 };

function formatCoordinates({ lat, lng }) {
    return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

function getAppDestinations(app) {
    if (app === null) {
        return [];
    }
    const { savedPlaces, triggers } = app.store.getState();
    const locationTriggers = triggers.filter(({ type }) => type === 'location');
    return [
        ...savedPlaces,
        ...locationTriggers.map(({ label, lat, lng }) => ({
            name: label || formatCoordinates({ lat, lng }),
            lat,
            lng,
        })),
    ];
}

export default function LocationControls({ device }) {
    const position = useDeviceValue(device, () => device.getState().location.position);
    const appDestinations = useDeviceValue(device, () => getAppDestinations(device.getLastStartedApp()));
    const destinations = uniqBy(
        [
            { name: 'Starting point', ...START_POSITION },
            { name: 'Far away', ...DISTANT_POSITION },
            ...appDestinations,
            ...FAKE_PLACES,
            { name: 'Current position', ...position },
        ],
        formatCoordinates,
    );

    function handleChange(coordinates) {
        device.setPosition(destinations.find((destination) => formatCoordinates(destination) === coordinates));
    }

    return (
        <PanelSection title="Position" status={formatCoordinates(position)}>
            <PanelSelect
                name="Move to"
                labels={Object.fromEntries(destinations.map((place) => [formatCoordinates(place), place.name]))}
                value={formatCoordinates(position)}
                onChange={handleChange}
            />
        </PanelSection>
    );
}
