// A failure that a phone can produce. The fakes throw a plain Error when a caller violates a service contract.
export class FakeDeviceError extends Error {
    constructor(message) {
        super(message);
        this.name = 'FakeDeviceError';
    }
}

export function isCausedByFakeDevice(error) {
    return error instanceof FakeDeviceError || (Boolean(error?.cause) && isCausedByFakeDevice(error.cause));
}
