import { FlatList, View } from 'react-native';
import { useStyles } from '../hooks/appContext';

// A virtualised list with the look of one Card.
export default function CardList({ data, renderRow, contentContainerStyle, ...listProps }) {
    const { tw } = useStyles();

    function renderItem({ item, index }) {
        const topClasses = index === 0 ? 'rounded-t-card' : 'border-t border-border';
        const bottomClasses = index === data.length - 1 ? 'rounded-b-card' : '';
        return <View style={tw`bg-surface ${topClasses} ${bottomClasses}`}>{renderRow(item)}</View>;
    }

    return (
        <FlatList
            data={data}
            renderItem={renderItem}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[tw`content-column grow px-4 pb-4`, contentContainerStyle]}
            {...listProps}
        />
    );
}
