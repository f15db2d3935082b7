import { formatPickerValue, parsePickerText } from '../pickerText';

export default function BrowserDateTimePicker({
    mode,
    value,
    languageTag,
    accentColor,
    accessibilityLabel,
    onChange,
    onClose,
}) {
    function handleChange({ target }) {
        const date = parsePickerText(target.value, { mode, value });
        if (date !== null) {
            onChange(date);
        }
    }

    function handleKeyDown({ key }) {
        if (key === 'Enter') {
            onClose();
        }
    }

    // The input is uncontrolled because partly typed dates are not valid values.
    return (
        <input
            key={mode}
            className="date-time-picker"
            type={mode}
            lang={languageTag}
            aria-label={accessibilityLabel}
            defaultValue={formatPickerValue(value, mode)}
            required
            style={{ borderColor: accentColor }}
            onChange={handleChange}
            onKeyDown={handleKeyDown}
        />
    );
}
