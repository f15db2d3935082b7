import { isSameDay } from 'date-fns/isSameDay';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { useShallow } from 'zustand/react/shallow';
import { TRIGGER_ICONS } from '../components/triggers/triggerIcons';
import { isFixable } from '../helpers/availability';
import { joinDetails } from '../helpers/labels';
import { hasRemainingOccurrence } from '../helpers/timeTriggers';
import { getTriggerStatus } from '../helpers/triggerStatus';
import { getTriggerSummary } from '../locales/triggerText';
import { selectTaskTriggers } from '../store/selectors';
import { useAppStore, useLocale } from './appContext';
import { useNow } from './useNow';

function getBadgeAppearance(trigger, status, isCompleted) {
    const icon = TRIGGER_ICONS[trigger.type];
    if (isFixable(trigger.unavailableReason)) {
        return { icon: 'warning', iconColor: 'warning', textColor: 'warning' };
    }
    if (status === 'overdue') {
        return { icon, iconColor: 'danger', textColor: 'danger' };
    }
    return { icon, iconColor: isCompleted || status ? 'outline' : trigger.type, textColor: 'textMuted' };
}

function getBadgeText(summary, status, isCompleted, t) {
    if (status === 'repeatEnded') {
        return t('trigger.repeatEnded');
    }
    return joinDetails([summary, status && !isCompleted && t(`trigger.${status}`)]);
}

function createTriggerBadge(trigger, isCompleted, locale, now) {
    const status = getTriggerStatus(trigger, isCompleted, now);
    const text = getBadgeText(getTriggerSummary(trigger, locale, now), status, isCompleted, locale.t);
    const description = joinDetails([
        text,
        trigger.unavailableReason && locale.t(`reasons.${trigger.unavailableReason}`),
    ]);
    return { id: trigger.id, text, description, ...getBadgeAppearance(trigger, status, isCompleted) };
}

function createSnoozeBadge(snoozedUntil, { t, formatTime, formatDayAndTime }, now) {
    const date = new Date(snoozedUntil);
    const text = isSameDay(date, now)
        ? t('taskList.snoozedUntil', { time: formatTime(date) })
        : joinDetails([t('taskList.snoozed'), formatDayAndTime(date, now)]);
    return { id: 'snooze', text, description: text, icon: 'alarm', iconColor: 'time', textColor: 'textMuted' };
}

// A row shows only its first badges, so the snooze, the next due time and any warning come first.
export function useTaskBadges(task) {
    const locale = useLocale();
    const now = useNow();
    const triggers = useAppStore(useShallow((state) => selectTaskTriggers(state, task.id)));

    const nextTrigger = minBy(
        triggers.filter((trigger) => trigger.enabled && hasRemainingOccurrence(trigger)),
        'fireAt',
    );
    const sortedTriggers = sortBy(triggers, [
        (trigger) => trigger !== nextTrigger,
        (trigger) => !isFixable(trigger.unavailableReason),
    ]);
    const badges = sortedTriggers.map((trigger) =>
        createTriggerBadge(trigger, task.status === 'completed', locale, now),
    );
    return task.snoozedUntil ? [createSnoozeBadge(task.snoozedUntil, locale, now), ...badges] : badges;
}
