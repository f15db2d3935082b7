import { View } from 'react-native';
import { CONTACT_EVENTS } from '../../helpers/constants';
import { getSubjectName } from '../../helpers/labels';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import FieldError from '../FieldError';
import Icon from '../Icon';
import Panel from '../Panel';
import PanelHeading from '../PanelHeading';
import Touchable from '../Touchable';
import TimeWindowField from '../triggers/TimeWindowField';
import TriggerFormButtons from '../triggers/TriggerFormButtons';

export default function ContactEventsPanel({ form }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const { events } = form.trigger;

    function renderCheckbox(event) {
        const isChecked = events.includes(event);
        const toggledEvents = CONTACT_EVENTS.filter((other) => (other === event ? !isChecked : events.includes(other)));
        const label = t(`contact.events.${event}`);
        return (
            <Touchable
                key={event}
                role="checkbox"
                aria-checked={isChecked}
                aria-label={label}
                style={tw`min-h-11 w-1/2 flex-row items-center gap-2 pe-1`}
                onPress={() => form.patchTrigger({ events: toggledEvents })}
            >
                <Icon
                    name={isChecked ? 'checkbox' : 'square-outline'}
                    size={24}
                    color={isChecked ? 'primary' : 'outline'}
                />
                <AppText variant="label" weight="Regular" style={tw`shrink`}>
                    {label}
                </AppText>
            </Touchable>
        );
    }

    return (
        <Panel footer={<TriggerFormButtons form={form} />}>
            <PanelHeading title={isolateText(getSubjectName(form.trigger))} subtitle={t('contact.remindOn')} />
            <View style={tw`-mt-2 gap-1 px-1`}>
                <View style={tw`flex-row flex-wrap`}>{CONTACT_EVENTS.map(renderCheckbox)}</View>
                <FieldError error={form.error} />
                <AppText variant="caption" color="textMuted">
                    {t('contact.limits')}
                </AppText>
            </View>
            <TimeWindowField isInset form={form} />
        </Panel>
    );
}
