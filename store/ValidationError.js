// The message is for developers. The UI translates `errors.<field>.<rule>`.
export class ValidationError extends Error {
    constructor(field, rule, message, options) {
        super(message, options);
        this.name = 'ValidationError';
        this.field = field;
        this.rule = rule;
    }
}
