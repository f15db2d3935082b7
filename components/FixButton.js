import { useLocale } from '../hooks/appContext';
import { usePermissionRequests } from '../hooks/usePermissionRequests';
import Button from './Button';

export default function FixButton({ reason }) {
    const { t } = useLocale();
    const { fixCapability } = usePermissionRequests();
    return (
        <Button
            variant="plain"
            label={t('common.fix')}
            accessibilityLabel={t('common.fixLabel', { name: t(`permissions.names.${reason}`) })}
            onPress={() => fixCapability(reason)}
        />
    );
}
