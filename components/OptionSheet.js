import Card from './Card';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

export default function OptionSheet({ title, options, value, getLabel, notice, onChange, onClose }) {
    function handleSelect(option) {
        onClose();
        onChange(option);
    }

    return (
        <Sheet title={title} onClose={onClose}>
            {notice || (
                <Card isInset>
                    {options.map((option) => (
                        <OptionRow
                            key={option}
                            title={getLabel(option)}
                            isSelected={option === value}
                            onPress={() => handleSelect(option)}
                        />
                    ))}
                </Card>
            )}
        </Sheet>
    );
}
