import * as Notifications from 'expo-notifications';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { Platform } from 'react-native';
import { defineBackgroundTask } from './backgroundTask';

export const REMINDER_CHANNEL_ID = 'reminders';
const TASK_CATEGORY_ID = 'task';
const ACTION_TASK_NAME = 'notification-action';

// Android discards a request whose date elapses before it is registered, and iOS rejects it.
const MIN_SCHEDULE_DELAY_MS = 5000;

const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

async function configure({ channelName, doneLabel, snoozeLabel }) {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
            name: channelName,
            importance: Notifications.AndroidImportance.HIGH,
            enableVibrate: true,
        });
    }
    // iOS may suspend the app before JavaScript has handled a background action.
    const options = { opensAppToForeground: Platform.OS === 'ios' };
    await Notifications.setNotificationCategoryAsync(TASK_CATEGORY_ID, [
        { identifier: 'done', buttonTitle: doneLabel, options },
        { identifier: 'snooze', buttonTitle: snoozeLabel, options },
    ]);
}

function buildContent({ taskId, title, body, scheduleKey }) {
    // iOS stores data as a property list, which has no null.
    const data = omitBy({ isReminder: true, taskId, scheduleKey }, isNil);
    // At the default level, an iOS Focus or scheduled summary defers the notification.
    const content = { title, body, data, sound: true, interruptionLevel: 'timeSensitive' };
    return taskId ? { ...content, categoryIdentifier: TASK_CATEGORY_ID } : content;
}

function parsePayload({ identifier, content }) {
    const { taskId = null, scheduleKey = null } = content.data;
    // iOS reports an empty body as null.
    return { id: identifier, taskId, title: content.title, body: content.body ?? '', scheduleKey };
}

async function addRequest(id, trigger, payload) {
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: buildContent(payload),
        trigger: { ...trigger, channelId: REMINDER_CHANNEL_ID },
    });
}

function schedule(id, fireAt, payload) {
    const date = Math.max(fireAt.getTime(), Date.now() + MIN_SCHEDULE_DELAY_MS);
    return addRequest(id, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }, payload);
}

function scheduleRepeating(id, { repeat, weekday, day, hour, minute }, payload) {
    const { DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
    const triggersByRepeat = {
        daily: { type: DAILY, hour, minute },
        // expo-notifications numbers weekdays from 1 (Sunday).
        weekly: { type: WEEKLY, weekday: weekday + 1, hour, minute },
        monthly: { type: MONTHLY, day, hour, minute },
    };
    return addRequest(id, triggersByRepeat[repeat], payload);
}

// A trigger without a type is delivered immediately.
function show(payload) {
    return addRequest(payload.id, {}, payload);
}

async function getScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(parsePayload);
}

async function getPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    // Android also lists the Wi-Fi service's notification and the system's group summary.
    const reminders = notifications.filter(({ request }) => request.content.data?.isReminder);
    return reminders.map(({ request, date }) => {
        const { id, taskId } = parsePayload(request);
        // date is in seconds on iOS and in milliseconds on Android.
        return { id, taskId, deliveredAt: Platform.OS === 'ios' ? Math.round(date * 1000) : date };
    });
}

function parseResponse({ actionIdentifier, notification }) {
    const { identifier, content } = notification.request;
    // The background task receives the native response, whose data is still serialized.
    const { taskId = null } = content.data ?? JSON.parse(content.dataString);
    const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
    // Every delivery of a repeating request has the same identifier, so the key includes the date.
    return { key: `${identifier}:${notification.date}:${action}`, action, taskId, notificationId: identifier };
}

function onAction(handler) {
    const handleResponse = (response) => handler(parseResponse(response));

    if (Platform.OS === 'android') {
        defineBackgroundTask(ACTION_TASK_NAME, handleResponse);
        Notifications.registerTaskAsync(ACTION_TASK_NAME);
    }
    Notifications.addNotificationResponseReceivedListener(handleResponse);

    // The response that launched the app was emitted before the listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
        Notifications.clearLastNotificationResponse();
        handleResponse(launchResponse);
    }
}

function onDelivery(handler) {
    Notifications.addNotificationReceivedListener(({ request }) => handler(request.identifier));
}

export function createNotifier() {
    // Without a handler, a notification delivered in the foreground is not presented.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    return {
        configure,
        schedule,
        scheduleRepeating,
        show,
        cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
        dismiss: (id) => Notifications.dismissNotificationAsync(id),
        getScheduled,
        getPresented,
        onAction,
        onDelivery,
    };
}
