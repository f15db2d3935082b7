import { useLocale } from '../hooks/appContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

// error is a ValidationError, or absent.
export default function FieldError({ error, style }) {
    const { t } = useLocale();
    const message = error ? t(error.translationKey) : null;
    useAnnouncement(message);

    return (
        message && (
            <AppText role="alert" variant="caption" weight="Medium" color="danger" style={style}>
                {message}
            </AppText>
        )
    );
}
