import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// accessory sits beside the pressable area, so that a screen reader reaches a control in it.
export default function ListRow({
    icon,
    tint,
    leading = icon && <IconTile icon={icon} tint={tint} />,
    title,
    titleColor,
    subtitle,
    subtitleColor = 'textMuted',
    value,
    endIcon,
    endIconColor = 'textMuted',
    trailing = endIcon && <Icon name={endIcon} color={endIconColor} />,
    accessory,
    ...touchableProps
}) {
    const { tw } = useStyles();
    const contentStyle = tw`min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2 ${accessory ? 'pe-0' : ''}`;
    const content = (
        <>
            {leading}
            <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
                <View style={tw`shrink`}>
                    <AppText weight="Medium" color={titleColor} numberOfLines={2}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" color={subtitleColor}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {Boolean(value) && (
                    <AppText variant="label" weight="Regular" color="textMuted">
                        {value}
                    </AppText>
                )}
            </View>
            {trailing}
        </>
    );

    return (
        <View style={tw`flex-row items-center gap-1`}>
            {touchableProps.onPress ? (
                <Touchable
                    aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
                    style={contentStyle}
                    {...touchableProps}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={contentStyle}>{content}</View>
            )}
            {accessory}
        </View>
    );
}
