import { getDistanceM } from '../../helpers/distance';
import { formatCoordinates } from '../../helpers/labels';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import ListRow from '../ListRow';

// A saved place has an id; a search result has none.
export default function PlaceRow({ place, origin, onSelect }) {
    const { tw } = useStyles();
    const { formatDistance, isolateText } = useLocale();
    const distance = origin && (
        <AppText variant="caption" color="textMuted" style={tw`pe-4 ps-2`}>
            {formatDistance(getDistanceM(origin, place))}
        </AppText>
    );
    return (
        <ListRow
            icon={place.id ? 'bookmark' : 'location'}
            tint="location"
            title={isolateText(place.name)}
            subtitle={isolateText(place.address || formatCoordinates(place))}
            accessory={distance}
            onPress={() => onSelect(place)}
        />
    );
}
