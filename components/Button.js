import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
    primary: { classes: 'min-h-13 rounded-card bg-primary px-5', color: 'onPrimary' },
    pill: { classes: 'rounded-full bg-primary px-5', color: 'onPrimary' },
    secondary: { classes: 'rounded-card bg-surfaceMuted px-4', color: 'text' },
    danger: { classes: 'rounded-card bg-dangerMuted px-4', color: 'danger' },
    plain: { classes: 'px-3', color: 'primary' },
    plainDanger: { classes: 'px-3', color: 'danger' },
};

export default function Button({ label, variant = 'primary', icon, accessibilityLabel = label, style, onPress }) {
    const { tw } = useStyles();
    const { classes, color } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={accessibilityLabel}
            style={[tw`min-h-11 min-w-11 flex-row items-center justify-center gap-2 py-2 ${classes}`, style]}
            onPress={() => onPress()}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText weight="SemiBold" color={color} style={tw`shrink text-center`}>
                {label}
            </AppText>
        </Touchable>
    );
}
