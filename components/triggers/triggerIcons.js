// The tint of a trigger type is the colour role with its name.
export const TRIGGER_ICONS = { time: 'time', location: 'location', contact: 'person', wifi: 'wifi' };
