import { useLocale } from '../../hooks/appContext';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import PlaceNameDialog from './PlaceNameDialog';

export default function SavedPlaceMenu({ place, step, onStepChange, onDelete, onClose }) {
    const { t, isolateText } = useLocale();

    if (step === 'rename') {
        return <PlaceNameDialog place={place} onClose={onClose} />;
    }
    if (step === 'delete') {
        return (
            <ConfirmDialog
                title={t('places.deleteTitle', { name: isolateText(place.name) })}
                message={place.taskCount > 0 && t('places.deleteInUse', { count: place.taskCount })}
                confirmLabel={t('common.delete')}
                onConfirm={onDelete}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet title={isolateText(place.name)} onClose={onClose}>
            <Card isInset>
                <ListRow icon="create" title={t('places.rename')} onPress={() => onStepChange('rename')} />
                <ListRow
                    icon="trash"
                    tint="danger"
                    title={t('common.delete')}
                    titleColor="danger"
                    onPress={() => onStepChange('delete')}
                />
            </Card>
        </Sheet>
    );
}
