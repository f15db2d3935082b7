import { useLocale } from '../../hooks/appContext';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import Banner from '../Banner';
import Card from '../Card';
import OptionRow from '../OptionRow';
import Section from '../Section';
import StatusRow from '../StatusRow';

export default function VisibleNetworks({ picker }) {
    const { t, isolateText } = useLocale();
    const { fixCapability } = usePermissionRequests();
    const { currentNetwork, nearbySsids, isScanning, missingPermission } = picker;

    if (missingPermission) {
        return (
            <Banner
                message={t('wifi.needsLocation')}
                actionLabel={t('common.fix')}
                onAction={() => fixCapability(missingPermission)}
            />
        );
    }
    if (picker.hasFailed) {
        return <Banner message={t('wifi.failed')} actionLabel={t('common.retry')} onAction={picker.retryLoad} />;
    }

    function renderNetwork(ssid) {
        return (
            <OptionRow
                key={ssid}
                icon="wifi"
                tint="wifi"
                title={isolateText(ssid)}
                isSelected={ssid === picker.form.trigger.ssid}
                onPress={() => picker.handleSelect(ssid)}
            />
        );
    }

    function renderCurrentNetwork() {
        if (currentNetwork === null) {
            return <StatusRow isLoading message={t('common.loading')} />;
        }
        if (currentNetwork.ssid === null) {
            return <StatusRow message={t(currentNetwork.isConnected ? 'wifi.unreadable' : 'wifi.notConnected')} />;
        }
        return renderNetwork(currentNetwork.ssid);
    }

    return (
        <>
            <Section title={t('wifi.connected')}>
                <Card>{renderCurrentNetwork()}</Card>
            </Section>
            {picker.canScan && (
                <Section title={t('wifi.nearby')}>
                    <Card>
                        {nearbySsids.map(renderNetwork)}
                        {nearbySsids.length === 0 && (
                            <StatusRow
                                isLoading={isScanning}
                                message={t(isScanning ? 'wifi.scanning' : 'wifi.noneNearby')}
                            />
                        )}
                    </Card>
                </Section>
            )}
        </>
    );
}
