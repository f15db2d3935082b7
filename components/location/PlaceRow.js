import { getDistanceM } from '../../helpers/distance';
import { formatAddress } from '../../helpers/labels';
import { useLocale } from '../../hooks/appContext';
import AppText from '../AppText';
import ListRow from '../ListRow';

// A saved place has an id; a search result has none.
export default function PlaceRow({ place, origin, onSelect }) {
    const { formatDistance, isolateText } = useLocale();
    const distance = origin ? formatDistance(getDistanceM(origin, place)) : '';
    return (
        <ListRow
            icon={place.id ? 'bookmark' : 'location'}
            tint="location"
            title={isolateText(place.name)}
            subtitle={isolateText(formatAddress(place))}
            trailing={
                <AppText variant="caption" color="textMuted">
                    {distance}
                </AppText>
            }
            accessibilityHint={distance}
            onPress={() => onSelect(place)}
        />
    );
}
