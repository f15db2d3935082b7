import { useState } from 'react';
import { APPEARANCES, LANGUAGES } from '../../helpers/constants';
import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import { useCalendars } from '../../hooks/useCalendars';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import CalendarProblemBanner from '../CalendarProblemBanner';
import Card from '../Card';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';
import Section from '../Section';

export default function GeneralSettings() {
    const { t } = useLocale();
    const { updateSettings } = useActions();
    const { requestPermission } = usePermissionRequests();
    const settings = useAppStore((state) => state.settings);
    const { calendars, selectedCalendar, problem, retryLoad } = useCalendars();
    const [openName, setOpenName] = useState(null);

    const fields = [
        {
            name: 'language',
            icon: 'language',
            title: t('settings.language'),
            value: settings.language,
            options: ['system', ...LANGUAGES],
            getLabel: (language) => LANGUAGE_NAMES[language] ?? t('settings.system'),
        },
        {
            name: 'appearance',
            icon: 'contrast',
            title: t('settings.appearance'),
            value: settings.appearance,
            options: APPEARANCES,
            getLabel: (appearance) => t(`settings.${appearance}`),
        },
        {
            name: 'calendarId',
            icon: 'calendar',
            title: t('settings.calendar'),
            value: selectedCalendar?.id,
            options: calendars.map(({ id }) => id),
            getLabel: (calendarId) => calendars.find(({ id }) => id === calendarId)?.title ?? t('calendar.default'),
            notice: problem && <CalendarProblemBanner problem={problem} onRetry={retryLoad} />,
        },
    ];
    const openField = fields.find(({ name }) => name === openName);

    async function handleOpen(name) {
        if (name === 'calendarId') {
            await requestPermission('calendar');
            retryLoad();
        }
        setOpenName(name);
    }

    return (
        <Section title={t('settings.general')}>
            <Card>
                {fields.map(({ name, icon, title, value, getLabel }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={title}
                        value={getLabel(value)}
                        endIcon="chevron-forward"
                        onPress={() => handleOpen(name)}
                    />
                ))}
            </Card>
            {openField && (
                <OptionSheet
                    {...openField}
                    onChange={(value) => updateSettings({ [openName]: value })}
                    onClose={() => setOpenName(null)}
                />
            )}
        </Section>
    );
}
