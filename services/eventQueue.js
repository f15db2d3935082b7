import { Platform } from 'react-native';
import ContextEvents from '../modules/context-events';
import { defineBackgroundTask } from './backgroundTask';

const EVENT_TASK_NAME = 'context-events';

function onEvents(handler) {
    if (Platform.OS === 'android') {
        defineBackgroundTask(EVENT_TASK_NAME, () => handler());
        ContextEvents.registerEventTask(EVENT_TASK_NAME);
    } else {
        ContextEvents.addListener('onEventsQueued', () => handler());
    }
}

export function createEventQueue() {
    return {
        getPendingEvents: () => ContextEvents.getPendingEvents(),
        acknowledgeEvents: (ids) => ContextEvents.acknowledgeEvents(ids),
        onEvents,
    };
}
