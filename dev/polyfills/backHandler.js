import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

// Escape acts as Android's back button: the newest handler runs first, until one returns true.
const handlers = [];

BackHandler.addEventListener = (eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => pull(handlers, handler) };
};

function handleKeyUp({ key }) {
    // An open Modal handles Escape itself.
    if (key === 'Escape' && document.querySelector('body > div:not(#root) [aria-modal]') === null) {
        [...handlers].some((handler) => handler());
    }
}

window.addEventListener('keyup', handleKeyUp, { capture: true });
