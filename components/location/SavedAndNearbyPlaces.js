import { useAppStore, useLocale } from '../../hooks/appContext';
import PlaceSection from './PlaceSection';

export default function SavedAndNearbyPlaces({ lookup, origin, onSelect }) {
    const { t } = useLocale();
    const savedPlaces = useAppStore((state) => state.savedPlaces);
    const sectionProps = { origin, isInset: true, onSelect };
    return (
        <>
            <PlaceSection title={t('location.savedPlaces')} places={savedPlaces} {...sectionProps} />
            {origin && !lookup.failure && (
                <PlaceSection
                    title={t('location.nearby')}
                    places={lookup.places}
                    emptyMessage={t('location.nothingNearby')}
                    {...sectionProps}
                />
            )}
        </>
    );
}
