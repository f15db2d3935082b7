import { Switch, View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import ListRow from './ListRow';

export default function SwitchRow({ title, value, isDisabled = false, onChange, ...rowProps }) {
    const { tw, colors } = useStyles();
    const control = (
        <View style={tw`me-3`}>
            <Switch
                aria-label={title}
                value={value}
                disabled={isDisabled}
                trackColor={{ false: isDisabled ? colors.border : colors.outline, true: colors.primary }}
                thumbColor="#FFFFFF"
                hitSlop={8}
                onValueChange={onChange}
            />
        </View>
    );
    return <ListRow title={title} accessory={control} {...rowProps} />;
}
