import { useState } from 'react';
import { useLocale } from '../../hooks/appContext';
import { getTimeWindowText } from '../../locales/triggerText';
import Card from '../Card';
import ListRow from '../ListRow';
import TimeWindowSheet from './TimeWindowSheet';

export default function TimeWindowField({ form, isInset }) {
    const locale = useLocale();
    const [isEditing, setIsEditing] = useState(false);
    const { timeWindow } = form.trigger;

    function handleChange(changedWindow) {
        form.patchTrigger({ timeWindow: changedWindow });
        setIsEditing(false);
    }

    return (
        <>
            <Card isInset={isInset}>
                <ListRow
                    title={locale.t('timeWindow.title')}
                    value={timeWindow ? getTimeWindowText(timeWindow, locale) : locale.t('timeWindow.anyTime')}
                    endIcon="chevron-forward"
                    onPress={() => setIsEditing(true)}
                />
            </Card>
            {isEditing && (
                <TimeWindowSheet
                    initialWindow={timeWindow}
                    onChange={handleChange}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </>
    );
}
