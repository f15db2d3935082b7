import { useLocale } from '../../hooks/appContext';
import Card from '../Card';
import Section from '../Section';
import StatusRow from '../StatusRow';
import PlaceRow from './PlaceRow';

// places is null while loading. An empty section is hidden unless it has an emptyMessage.
export default function PlaceSection({ title, places, origin, emptyMessage, isInset, onSelect }) {
    const { t } = useLocale();
    if (places?.length === 0 && !emptyMessage) {
        return null;
    }
    return (
        <Section title={title}>
            <Card isInset={isInset}>
                {places === null && <StatusRow isLoading message={t('common.loading')} />}
                {places?.length === 0 && <StatusRow message={emptyMessage} />}
                {places?.map((place, index) => (
                    <PlaceRow key={place.id ?? index} place={place} origin={origin} onSelect={onSelect} />
                ))}
            </Card>
        </Section>
    );
}
