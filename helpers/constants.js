export const TASK_COLORS = ['none', 'red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple', 'grey'];
export const TRIGGER_TYPES = ['time', 'location', 'contact', 'wifi'];
export const REPEAT_OPTIONS = ['none', 'daily', 'weekly', 'monthly'];
export const DIRECTIONS = ['arrive', 'leave'];
export const CONTACT_EVENTS = ['callIn', 'callOut', 'smsIn', 'smsOut'];
export const LANGUAGES = ['en', 'ar', 'pl', 'ko', 'ja', 'fr'];
export const APPEARANCES = ['system', 'light', 'dark'];
// Numbered as in Date.prototype.getDay: 0 is Sunday.
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_TRIGGERS_PER_TASK = 10;
export const MAX_SSID_BYTES = 32;

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 200;
