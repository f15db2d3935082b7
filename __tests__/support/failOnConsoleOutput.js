import { format } from 'node:util';

// The stack navigator and the draggable list both import InteractionManager.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

const unexpectedMessages = [];

function recordMessage(...args) {
    const message = format(...args);
    if (!message.startsWith(LIBRARY_WARNING)) {
        unexpectedMessages.push(message);
    }
}

jest.spyOn(console, 'warn').mockImplementation(recordMessage);
jest.spyOn(console, 'error').mockImplementation(recordMessage);

afterEach(() => {
    expect(unexpectedMessages.splice(0)).toEqual([]);
});
