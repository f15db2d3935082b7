import { create, plugin } from 'twrnc';

const LIGHT_COLORS = {
    background: '#F6F7F4',
    surface: '#FFFFFF',
    surfaceMuted: '#EAEDE7',
    surfaceRaised: '#FFFFFF',
    border: '#E0E4DD',
    outline: '#7F8B81',
    text: '#1B211C',
    textMuted: '#59645B',
    primary: '#35603F',
    onPrimary: '#FFFFFF',
    primaryMuted: '#DFF0E2',
    accent: '#7A0064',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    dangerMuted: '#FCE9E7',
    warning: '#805300',
    warningMuted: '#FFF2D4',
    time: '#5B3FD1',
    timeMuted: '#ECE7FD',
    location: '#22703F',
    locationMuted: '#DFF3E5',
    contact: '#A3177F',
    contactMuted: '#FBE5F4',
    wifi: '#12669B',
    wifiMuted: '#DFF0FA',
};

const DARK_COLORS = {
    background: '#111412',
    surface: '#1C211D',
    surfaceMuted: '#282F29',
    surfaceRaised: '#39433B',
    border: '#2F3630',
    outline: '#7C887E',
    text: '#E9EDE8',
    textMuted: '#A6B1A7',
    primary: '#8FD3A8',
    onPrimary: '#0F2A18',
    primaryMuted: '#21382A',
    accent: '#DFC5FE',
    onAccent: '#4A003D',
    danger: '#FF9C92',
    dangerMuted: '#43211E',
    warning: '#F2C265',
    warningMuted: '#3A2E12',
    time: '#BCA9FF',
    timeMuted: '#2D2650',
    location: '#8FD3A8',
    locationMuted: '#1E3828',
    contact: '#F3A2DC',
    contactMuted: '#44203A',
    wifi: '#89CFF0',
    wifiMuted: '#173444',
};

export const TASK_COLOR_VALUES = {
    red: '#E5484D',
    orange: '#EE7A1A',
    yellow: '#E8B100',
    green: '#3BA55D',
    teal: '#12A594',
    blue: '#3B82F6',
    purple: '#8B5CF6',
    grey: '#8B9590',
};

export const MAX_CONTENT_WIDTH = 640;

const LOGICAL_PROPERTIES = {
    ms: 'marginStart',
    me: 'marginEnd',
    ps: 'paddingStart',
    pe: 'paddingEnd',
    start: 'start',
    end: 'end',
};
const SPACING_STEPS = [0, 1, 2, 3, 4, 5];

// twrnc has no start and end classes.
const logicalUtilities = Object.fromEntries(
    Object.entries(LOGICAL_PROPERTIES).flatMap(([prefix, property]) =>
        SPACING_STEPS.map((step) => [`${prefix}-${step}`, { [property]: step * 4 }]),
    ),
);

const LIGHT_SHADOWS = {
    'card-shadow': { boxShadow: '0 1px 2px rgba(17, 20, 18, 0.08)' },
    'field-shadow': { boxShadow: '0 1px 4px rgba(17, 20, 18, 0.14)' },
    'floating-shadow': { boxShadow: '0 6px 16px rgba(17, 20, 18, 0.24)' },
    'panel-shadow': { boxShadow: '0 -2px 16px rgba(17, 20, 18, 0.12)' },
};

// A shadow alone is invisible on a dark map, so whatever floats above it also has a 1 px outline.
const DARK_SHADOWS = {
    ...LIGHT_SHADOWS,
    'field-shadow': { boxShadow: `0 0 0 1px ${DARK_COLORS.border}, 0 2px 10px rgba(0, 0, 0, 0.5)` },
    'panel-shadow': { boxShadow: `0 0 0 1px ${DARK_COLORS.border}, 0 -2px 20px rgba(0, 0, 0, 0.6)` },
};

function createStyles(colorScheme, colors, shadows) {
    const borderRadius = { card: '16px', field: '14px', sheet: '26px' };
    const utilities = {
        ...logicalUtilities,
        ...shadows,
        'content-column': { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    };
    const plugins = [plugin(({ addUtilities }) => addUtilities(utilities))];
    return { colorScheme, colors, tw: create({ theme: { extend: { colors, borderRadius } }, plugins }) };
}

export const STYLES_BY_COLOR_SCHEME = {
    light: createStyles('light', LIGHT_COLORS, LIGHT_SHADOWS),
    dark: createStyles('dark', DARK_COLORS, DARK_SHADOWS),
};
