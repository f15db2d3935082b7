import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

const PRESET_RULES = {
    fifteenMinutes: (now) => addMinutes(now, 15),
    oneHour: (now) => addHours(now, 1),
    thisEvening: (now) => setHours(startOfDay(now), EVENING_HOUR),
    tomorrow: (now) => setHours(addDays(startOfDay(now), 1), MORNING_HOUR),
};

export function getPresetDate(preset, now) {
    return PRESET_RULES[preset](now);
}

export function getUpcomingPresets(now) {
    return Object.keys(PRESET_RULES).filter((preset) => getPresetDate(preset, now) > now);
}
