import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Banner({ message, tint = 'warning', icon = 'warning', actionLabel, onAction }) {
    const { tw } = useStyles();
    return (
        <View role="alert" style={tw`min-h-11 flex-row items-center rounded-field bg-${tint}Muted ps-3`}>
            <Icon name={icon} size={18} color={tint} />
            <AppText variant="label" color={tint} style={tw`flex-1 px-2.5 py-2.5`}>
                {message}
            </AppText>
            {actionLabel && (
                <Touchable
                    style={tw`min-w-11 max-w-[40%] justify-center self-stretch pe-4 ps-1`}
                    onPress={() => onAction()}
                >
                    <AppText variant="label" weight="SemiBold" color={tint} style={tw`text-center`}>
                        {actionLabel}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
