import { useStyles } from '../hooks/appContext';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, accessibilityLabel, color, style, onPress }) {
    const { tw } = useStyles();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            style={[tw`h-11 w-11 items-center justify-center rounded-full`, style]}
            onPress={() => onPress()}
        >
            <Icon name={icon} size={22} color={color} />
        </Touchable>
    );
}
