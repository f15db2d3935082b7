import { useStyles } from '../hooks/appContext';
import Icon from './Icon';
import Touchable from './Touchable';

export default function AddButton({ accessibilityLabel, style, onPress }) {
    const { tw } = useStyles();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            style={[tw`floating-shadow h-15 w-15 items-center justify-center rounded-full bg-accent`, style]}
            onPress={onPress}
        >
            <Icon name="add" size={30} color="onAccent" />
        </Touchable>
    );
}
