import { View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useLocale, useStyles } from '../hooks/appContext';

const TAB_ICONS = { tasks: 'checkmark-circle', places: 'bookmark', settings: 'settings' };

export default function TabBar({ state, navigation, insets }) {
    const { tw } = useStyles();
    const { t } = useLocale();

    return (
        <View
            role="tablist"
            style={[tw`flex-row justify-center border-t border-border bg-surface`, { paddingBottom: insets.bottom }]}
        >
            {state.routes.map(({ name }, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? 'primary' : 'textMuted';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        aria-label={t(`tabs.${name}`)}
                        style={tw`max-w-40 flex-1 items-center gap-0.5 pb-1.5 pt-2`}
                        onPress={() => navigation.navigate(name)}
                    >
                        <Icon
                            name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                            size={24}
                            color={color}
                        />
                        <AppText
                            variant="tab"
                            weight={isSelected ? 'SemiBold' : 'Medium'}
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                        >
                            {t(`tabs.${name}`)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
