// labels maps each value to its text.
export default function PanelSelect({ name, labels, value, onChange }) {
    return (
        <select aria-label={name} value={value} onChange={({ target }) => onChange(target.value)}>
            {Object.entries(labels).map(([optionValue, label]) => (
                <option key={optionValue} value={optionValue}>
                    {label}
                </option>
            ))}
        </select>
    );
}
