import { View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import Button from '../Button';

// form is the result of useTriggerForm.
export default function TriggerFormButtons({ form }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { id, enabled } = form.trigger;

    if (!id) {
        return <Button label={t('trigger.add')} onPress={form.handleSubmit} />;
    }
    return (
        <View style={tw`gap-2`}>
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Button
                    variant="secondary"
                    icon={enabled ? 'pause' : 'play'}
                    label={t(enabled ? 'trigger.pause' : 'trigger.resume')}
                    style={tw`min-w-[45%] grow`}
                    onPress={form.handleToggleEnabled}
                />
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('trigger.remove')}
                    style={tw`min-w-[45%] grow`}
                    onPress={form.handleRemove}
                />
            </View>
            <Button label={t('trigger.update')} onPress={form.handleSubmit} />
        </View>
    );
}
