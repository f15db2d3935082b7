/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const KOTLIN_DIRECTORY = 'modules/context-events/android/src/main/java/app/thereupon/contextevents';
const FUNCTION_DEFINITION_PATTERN = /Function(?:<.+>)?\("(\w+)"\)/g;

function readSource(relativePath) {
    return fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function findNames(source, pattern) {
    return [...new Set([...source.matchAll(pattern)].map(([, name]) => name))].sort();
}

// No compiler checks a name that crosses from JavaScript to Kotlin or Swift.
describe('ContextEvents interface', () => {
    const kotlinSource = readSource(`${KOTLIN_DIRECTORY}/ContextEventsModule.kt`);
    const swiftSource = readSource('modules/context-events/ios/ContextEventsModule.swift');
    const servicesSource = fs
        .readdirSync(path.join(ROOT_DIRECTORY, 'services'), { recursive: true })
        .filter((fileName) => fileName.endsWith('.js'))
        .map((fileName) => readSource(`services/${fileName}`))
        .join('\n');

    test.each([
        ['Kotlin', kotlinSource],
        ['Swift', swiftSource],
    ])('%s registers the module name that JavaScript requires', (_language, source) => {
        const expected = findNames(readSource('modules/context-events/index.js'), /requireNativeModule\('(\w+)'\)/g);

        expect(findNames(source, /\bName\("(\w+)"\)/g)).toEqual(expected);
    });

    test('Kotlin defines exactly the functions that the services call', () => {
        const calledNames = findNames(servicesSource, /ContextEvents\.(?!addListener)(\w+)\(/g);

        expect(findNames(kotlinSource, FUNCTION_DEFINITION_PATTERN)).toEqual(calledNames);
    });

    test('Swift defines the functions that both platforms share', () => {
        const expected = ['acknowledgeEvents', 'getCurrentNetwork', 'getPendingEvents', 'setWifiMonitoring'];

        expect(findNames(swiftSource, FUNCTION_DEFINITION_PATTERN)).toEqual(expected);
    });

    test('Swift sends the event that the services subscribe to', () => {
        const subscribedNames = findNames(servicesSource, /ContextEvents\.addListener\('(\w+)'/g);

        expect(findNames(swiftSource, /EventName = "(\w+)"/g)).toEqual(subscribedNames);
    });
});
