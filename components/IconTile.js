import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import Icon from './Icon';

// tint is a colour role that has a muted variant, such as 'primary', 'warning' or a trigger type.
export default function IconTile({ icon, tint = 'primary' }) {
    const { tw } = useStyles();
    return (
        <View style={tw`h-9 w-9 items-center justify-center rounded-xl bg-${tint}Muted`}>
            <Icon name={icon} size={18} color={tint} />
        </View>
    );
}
