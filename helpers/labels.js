export function joinDetails(details) {
    return details.filter(Boolean).join(' · ');
}

export function formatCoordinates({ lat, lng }) {
    return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

// A dropped pin has no address.
export function formatAddress(place) {
    return place.address || formatCoordinates(place);
}

// The untranslated name of the place, person or network. A time trigger has none.
export function getSubjectName(trigger) {
    switch (trigger.type) {
        case 'location':
            return trigger.label || formatCoordinates(trigger);
        case 'contact':
            return trigger.displayName || trigger.phoneNumbers[0];
        case 'wifi':
            return trigger.ssid;
        default:
            return '';
    }
}
