import { useState } from 'react';
import { useLocale } from '../../hooks/appContext';
import { useCalendars } from '../../hooks/useCalendars';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import CalendarProblemBanner from '../CalendarProblemBanner';
import Card from '../Card';
import SwitchRow from '../SwitchRow';

export default function CalendarSyncField({ value, hasTimeTrigger, onChange }) {
    const { t } = useLocale();
    const { requestPermission } = usePermissionRequests();
    const { selectedCalendar, problem, retryLoad } = useCalendars();
    const [wasSwitchedOn, setWasSwitchedOn] = useState(value);

    async function handleChange(isOn) {
        const isAllowed = isOn && (problem !== 'denied' || (await requestPermission('calendar')) === 'granted');
        onChange(isAllowed && problem !== 'noneWritable');
        setWasSwitchedOn(isOn);
    }

    return (
        <>
            <Card>
                <SwitchRow
                    icon="calendar"
                    title={t('calendar.sync')}
                    subtitle={
                        hasTimeTrigger ? (selectedCalendar?.title ?? t('calendar.default')) : t('calendar.needsTime')
                    }
                    value={value && hasTimeTrigger && (problem === null || problem === 'failed')}
                    isDisabled={!hasTimeTrigger}
                    onChange={handleChange}
                />
            </Card>
            {wasSwitchedOn && hasTimeTrigger && problem && (
                <CalendarProblemBanner problem={problem} onRetry={retryLoad} />
            )}
        </>
    );
}
