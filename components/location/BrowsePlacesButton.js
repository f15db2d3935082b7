import { useState } from 'react';
import { useLocale } from '../../hooks/appContext';
import Banner from '../Banner';
import Chip from '../Chip';
import Sheet from '../Sheet';
import SavedAndNearbyPlaces from './SavedAndNearbyPlaces';

// Keeps the lists reachable once the pin's panel has replaced them.
export default function BrowsePlacesButton({ picker }) {
    const { t } = useLocale();
    const [isOpen, setIsOpen] = useState(false);
    const { lookup } = picker;

    function handleSelect(place) {
        setIsOpen(false);
        picker.handleSelect(place);
    }

    return (
        <>
            <Chip icon="list" label={t('location.browse')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={t('location.chooseTitle')} onClose={() => setIsOpen(false)}>
                    {lookup.failure && <Banner message={t(`location.${lookup.failure}`)} />}
                    <SavedAndNearbyPlaces lookup={lookup} origin={picker.center} onSelect={handleSelect} />
                </Sheet>
            )}
        </>
    );
}
