import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { MAX_TRIGGERS_PER_TASK } from '../../helpers/constants';
import { useLocale, useStyles } from '../../hooks/appContext';
import Card from '../Card';
import FieldError from '../FieldError';
import ListRow from '../ListRow';
import Section from '../Section';
import TimeSheet from '../triggers/TimeSheet';
import AddTriggerSheet from './AddTriggerSheet';
import TriggerRow from './TriggerRow';

const PICKER_ROUTES = { location: 'LocationPicker', contact: 'ContactPicker', wifi: 'WifiPicker' };

export default memo(function TriggerSection({ triggers, isTaskCompleted, error }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const navigation = useNavigation();
    // Null, { name: 'menu' } or { name: 'time', trigger }.
    const [sheet, setSheet] = useState(null);
    const [wasAddRefused, setWasAddRefused] = useState(false);
    const isFull = triggers.length >= MAX_TRIGGERS_PER_TASK;
    const closeSheet = () => setSheet(null);

    // trigger is undefined for a new one.
    function openTriggerForm(type, trigger) {
        if (type === 'time') {
            setSheet({ name: 'time', trigger });
        } else {
            closeSheet();
            navigation.navigate(PICKER_ROUTES[type], { trigger });
        }
    }

    function handleAdd() {
        setWasAddRefused(isFull);
        setSheet(isFull ? null : { name: 'menu' });
    }

    return (
        <Section title={t('editor.remindMe')}>
            <Card>
                {triggers.map((trigger) => (
                    <TriggerRow
                        key={trigger.id}
                        trigger={trigger}
                        isTaskCompleted={isTaskCompleted}
                        onPress={() => openTriggerForm(trigger.type, trigger)}
                    />
                ))}
                <ListRow
                    icon="add"
                    title={t('trigger.add')}
                    titleColor={isFull ? 'textMuted' : 'primary'}
                    onPress={handleAdd}
                />
            </Card>
            <FieldError
                error={isFull && wasAddRefused ? { translationKey: 'errors.triggers.max_length' } : error}
                style={tw`px-1`}
            />
            {sheet?.name === 'menu' && <AddTriggerSheet onSelect={openTriggerForm} onClose={closeSheet} />}
            {sheet?.name === 'time' && <TimeSheet initialTrigger={sheet.trigger} onClose={closeSheet} />}
        </Section>
    );
});
