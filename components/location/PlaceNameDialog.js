import { useRef, useState } from 'react';
import { useActions, useLocale, useServices, useStyles } from '../../hooks/appContext';
import { catchValidationError } from '../../store/ValidationError';
import AppTextInput from '../AppTextInput';
import Dialog from '../Dialog';
import FieldError from '../FieldError';

// Renames a place that has an id, and saves one that has none. onSaved receives the stored place.
export default function PlaceNameDialog({ place, onSaved, onClose }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { createId } = useServices();
    const { submitPlace } = useActions();
    // The id is fixed on mount, so a second tap on Save adds no second place.
    const [id] = useState(() => place.id ?? createId());
    const [name, setName] = useState(place.name);
    const [error, setError] = useState(null);
    const inputRef = useRef(null);

    function handleChangeText(text) {
        setName(text);
        setError(null);
    }

    function handleSave() {
        const savedPlace = { ...place, id, name: name.trim() };
        const saveError = catchValidationError(() => submitPlace(id, savedPlace));
        setError(saveError);
        if (!saveError) {
            onClose();
            onSaved?.(savedPlace);
        }
    }

    const buttons = [
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), onPress: handleSave },
    ];
    // Inside a Modal, autoFocus does not open Android's keyboard.
    return (
        <Dialog
            title={t(place.id ? 'places.renameTitle' : 'location.savePlace')}
            buttons={buttons}
            onShow={() => inputRef.current?.focus()}
            onClose={onClose}
        >
            <AppTextInput
                ref={inputRef}
                label={t('places.name')}
                placeholder={t('places.namePlaceholder')}
                value={name}
                returnKeyType="done"
                style={tw`min-h-12 rounded-field border bg-background px-4 ${error ? 'border-danger' : 'border-outline'}`}
                onChangeText={handleChangeText}
                onSubmitEditing={handleSave}
            />
            <FieldError error={error} />
        </Dialog>
    );
}
