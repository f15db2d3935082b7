import { Appearance } from 'react-native';

// react-native-web has no Appearance.setColorScheme.
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set();
let forcedScheme = null;

function getColorScheme() {
    return forcedScheme ?? (darkSchemeQuery.matches ? 'dark' : 'light');
}

function publishColorScheme() {
    const colorScheme = getColorScheme();
    document.documentElement.style.colorScheme = colorScheme;
    document.documentElement.dataset.colorScheme = colorScheme;
    listeners.forEach((listener) => listener({ colorScheme }));
}

Object.assign(Appearance, {
    getColorScheme,
    setColorScheme(colorScheme) {
        forcedScheme = colorScheme === 'unspecified' ? null : colorScheme;
        publishColorScheme();
    },
    addChangeListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
});

darkSchemeQuery.addEventListener('change', publishColorScheme);
publishColorScheme();
