import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';

// Draws a divider between its children. An inset card is for use on a sheet or a panel.
export default function Card({ isInset = false, children }) {
    const { tw } = useStyles();
    return (
        <View style={tw`overflow-hidden rounded-card ${isInset ? 'bg-background' : 'card-shadow bg-surface'}`}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <View style={tw`h-px bg-border`} />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}
