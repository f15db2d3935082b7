import { View } from 'react-native';
import { useLocale, useStyles } from '../hooks/appContext';
import AppText from './AppText';
import IconButton from './IconButton';

export default function StackHeader({ title, isPane = false, onBack, children }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    return (
        <View style={tw`content-column min-h-15 flex-row items-center gap-1 py-2 pe-4 ps-1`}>
            <IconButton
                icon={isPane ? 'close' : 'arrow-back'}
                accessibilityLabel={t(isPane ? 'common.close' : 'common.back')}
                onPress={onBack}
            />
            <AppText
                role="heading"
                variant="subheading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={tw`flex-1`}
            >
                {title}
            </AppText>
            {children}
        </View>
    );
}
