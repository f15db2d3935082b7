// Thrown by PlaceSearch. reason is 'offline' or 'failed'.
export class Unavailable extends Error {
    constructor(reason, options) {
        super(`Place search is unavailable, reason: ${reason}`, options);
        this.name = 'Unavailable';
        this.reason = reason;
    }
}
