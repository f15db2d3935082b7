import { useState } from 'react';
import { getSupportedTriggerTypes, getWarningReason } from '../../helpers/availability';
import { useActions, useAppStore, useLocale, useServices } from '../../hooks/appContext';
import { selectCapabilities } from '../../store/selectors';
import Card from '../Card';
import Section from '../Section';
import SwitchRow from '../SwitchRow';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';
import CapabilityRow from './CapabilityRow';
import PermissionDetailsSheet from './PermissionDetailsSheet';

export default function PermissionSettings() {
    const { t } = useLocale();
    const { platform } = useServices();
    const { updateSettings } = useActions();
    const capabilities = useAppStore(selectCapabilities);
    const [openType, setOpenType] = useState(null);
    const getStatusProps = (reason) => ({ reason, subtitle: t(reason ? `reasons.${reason}` : 'settings.ready') });

    return (
        <>
            <Section title={t('settings.permissions')}>
                <Card>
                    {getSupportedTriggerTypes(capabilities).map((type) => (
                        <CapabilityRow
                            key={type}
                            icon={TRIGGER_ICONS[type]}
                            tint={type}
                            title={t(`trigger.names.${type}`)}
                            onPress={() => setOpenType(type)}
                            {...getStatusProps(getWarningReason(type, capabilities))}
                        />
                    ))}
                    {platform === 'android' && (
                        <CapabilityRow
                            icon="battery-half"
                            title={t('permissions.names.batteryExemption')}
                            {...getStatusProps(capabilities.batteryExemption ? null : 'batteryExemption')}
                        />
                    )}
                </Card>
            </Section>
            <Card>
                <SwitchRow
                    icon="navigate"
                    tint="location"
                    title={t('settings.backgroundLocation')}
                    subtitle={t('settings.backgroundLocationHint')}
                    value={capabilities.backgroundLocationSetting}
                    onChange={(backgroundLocation) => updateSettings({ backgroundLocation })}
                />
            </Card>
            {openType && (
                <PermissionDetailsSheet
                    triggerType={openType}
                    capabilities={capabilities}
                    onClose={() => setOpenType(null)}
                />
            )}
        </>
    );
}
