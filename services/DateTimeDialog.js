import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The library's own component opens the dialog again whenever value or a callback changes.
export default function DateTimeDialog({ mode, value, uses24HourClock, onChange, onClose }) {
    const handleClose = useEffectEvent(() => onClose());

    const handleConfirm = useEffectEvent((date) => {
        onChange(date);
        onClose();
    });

    const getOptions = useEffectEvent(() => ({ value, is24Hour: uses24HourClock }));

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...getOptions(),
            mode,
            onValueChange: (_event, date) => handleConfirm(date),
            onDismiss: () => handleClose(),
            // The library discards the error when onError is missing.
            onError: (error) => {
                handleClose();
                throw error;
            },
        });
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
}
