import { View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import Icon from '../Icon';

const MAX_VISIBLE_BADGES = 3;

export default function TaskBadges({ badges }) {
    const { tw } = useStyles();
    const { isolateText } = useLocale();
    const hiddenCount = badges.length - MAX_VISIBLE_BADGES;

    return (
        <View style={tw`flex-row flex-wrap gap-x-3 gap-y-0.5`}>
            {badges.slice(0, MAX_VISIBLE_BADGES).map(({ id, icon, iconColor, text, textColor }) => (
                <View key={id} style={tw`max-w-full flex-row items-center gap-1`}>
                    <Icon name={icon} size={14} color={iconColor} />
                    <AppText variant="caption" color={textColor} numberOfLines={2} style={tw`shrink`}>
                        {text}
                    </AppText>
                </View>
            ))}
            {hiddenCount > 0 && (
                <AppText variant="caption" weight="Medium" color="textMuted">
                    {isolateText(`+${hiddenCount}`)}
                </AppText>
            )}
        </View>
    );
}
