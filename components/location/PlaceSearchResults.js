import { createSearchIndex, searchIndex } from '../../helpers/search';
import { useAppStore, useLocale } from '../../hooks/appContext';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScrollColumn from '../ScrollColumn';
import PlaceSection from './PlaceSection';

export default function PlaceSearchResults({ picker }) {
    const { t } = useLocale();
    const savedPlaces = useAppStore((state) => state.savedPlaces);
    const { lookup, searchText } = picker;
    const savedMatches = searchIndex(
        createSearchIndex(savedPlaces, ({ name, address }) => [name, address]),
        searchText,
    );
    const sectionProps = { origin: picker.center, onSelect: picker.handleSelect };

    if (lookup.places?.length === 0 && savedMatches.length === 0) {
        return (
            <EmptyState
                icon="search"
                tint="location"
                title={t('location.noResults')}
                body={t('location.noResultsBody')}
            >
                <Button icon="locate" label={t('location.useMine')} onPress={picker.handleUseMyLocation} />
            </EmptyState>
        );
    }
    return (
        <ScrollColumn>
            <PlaceSection
                title={t('location.savedPlaces')}
                places={lookup.failure ? savedPlaces : savedMatches}
                {...sectionProps}
            />
            {!lookup.failure && <PlaceSection title={t('location.results')} places={lookup.places} {...sectionProps} />}
        </ScrollColumn>
    );
}
