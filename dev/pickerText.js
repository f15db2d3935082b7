import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';

export const PICKER_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerValue(date, mode) {
    return format(date, PICKER_FORMATS[mode]);
}

// Replaces the date or the time of value. Returns null for input that a native picker cannot produce.
export function parsePickerText(text, { mode, value }) {
    const parsed = parse(text, PICKER_FORMATS[mode], value);
    if (text.length !== PICKER_FORMATS[mode].length || !isValid(parsed)) {
        return null;
    }
    if (mode === 'time') {
        return parsed;
    }

    return set(parsed, { hours: value.getHours(), minutes: value.getMinutes() });
}
