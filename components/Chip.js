import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function getColorRoles(isSelected, tint) {
    if (isSelected) {
        return { background: 'primary', color: 'onPrimary' };
    }
    return tint ? { background: `${tint}Muted`, color: tint } : { background: 'surfaceMuted', color: 'text' };
}

export default function Chip({ label, icon, endIcon, tint, isSelected = false, style, ...touchableProps }) {
    const { tw } = useStyles();
    const { background, color } = getColorRoles(isSelected, tint);
    return (
        <Touchable
            aria-label={label}
            style={[
                tw`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1`,
                tw`bg-${background}`,
                style,
            ]}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="caption" weight="Medium" color={color} style={tw`shrink`}>
                {label}
            </AppText>
            {endIcon && <Icon name={endIcon} size={16} color={color} />}
        </Touchable>
    );
}
