import { getSupportedTriggerTypes } from '../../helpers/availability';
import { useAppStore, useLocale } from '../../hooks/appContext';
import { selectCapabilities } from '../../store/selectors';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';

export default function AddTriggerSheet({ onSelect, onClose }) {
    const { t } = useLocale();
    const types = getSupportedTriggerTypes(useAppStore(selectCapabilities));
    return (
        <Sheet title={t('trigger.add')} onClose={onClose}>
            <Card isInset>
                {types.map((type) => (
                    <ListRow
                        key={type}
                        icon={TRIGGER_ICONS[type]}
                        tint={type}
                        title={t(`trigger.names.${type}`)}
                        subtitle={t(`trigger.hints.${type}`)}
                        endIcon="chevron-forward"
                        onPress={() => onSelect(type)}
                    />
                ))}
            </Card>
        </Sheet>
    );
}
