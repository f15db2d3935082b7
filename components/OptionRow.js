import ListRow from './ListRow';

export default function OptionRow({ isSelected, ...rowProps }) {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            endIcon={isSelected && 'checkmark-circle'}
            endIconColor="primary"
            {...rowProps}
        />
    );
}
