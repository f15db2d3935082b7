import { millisecondsInMinute } from 'date-fns/constants';
import { addForegroundListener } from './appState';

function onTick(listener) {
    let timeoutId;

    function scheduleTick() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    function handleTick() {
        scheduleTick();
        listener();
    }

    scheduleTick();
    // Timers are suspended in the background.
    const subscription = addForegroundListener(handleTick);

    return () => {
        clearTimeout(timeoutId);
        subscription.remove();
    };
}

export function createClock() {
    return { getNow: () => new Date(), onTick };
}
