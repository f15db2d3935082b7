import { getRelevantCapabilities, isFixable } from '../../helpers/availability';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import Card from '../Card';
import Sheet from '../Sheet';
import CapabilityRow from './CapabilityRow';

export default function PermissionDetailsSheet({ triggerType, capabilities, onClose }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const names = getRelevantCapabilities(triggerType).filter(isFixable);

    return (
        <Sheet title={t(`trigger.names.${triggerType}`)} onClose={onClose}>
            <Card isInset>
                {names.map((name) => (
                    <CapabilityRow
                        key={name}
                        title={t(`permissions.names.${name}`)}
                        subtitle={t(capabilities[name] ? 'permissions.granted' : 'permissions.missing')}
                        reason={capabilities[name] ? null : name}
                    />
                ))}
            </Card>
            {names.includes('callSms') && !capabilities.callSms && (
                <AppText variant="caption" color="textMuted" style={tw`px-1`}>
                    {t('permissions.restrictedHint')}
                </AppText>
            )}
        </Sheet>
    );
}
