// The message is for developers. The UI shows the text of translationKey.
export class ValidationError extends Error {
    constructor(field, rule, message, options) {
        super(message, options);
        this.name = 'ValidationError';
        this.field = field;
        this.rule = rule;
        this.translationKey = `errors.${field}.${rule}`;
    }
}

// Returns the ValidationError that action throws, or null. Any other error propagates.
export function catchValidationError(action) {
    try {
        action();
        return null;
    } catch (error) {
        if (error instanceof ValidationError) {
            return error;
        }
        throw error;
    }
}
