import { View } from 'react-native';
import { TRIGGER_TYPES } from '../../helpers/constants';
import { joinDetails } from '../../helpers/labels';
import { useLocale, useStyles } from '../../hooks/appContext';
import AppText from '../AppText';
import OptionRow from '../OptionRow';

function getInitials(displayName) {
    const firstLetters = displayName
        .split(/\s+/)
        .map((word) => word.match(/\p{L}/u)?.[0])
        .filter(Boolean);
    return firstLetters.slice(0, 2).join('').toUpperCase() || '#';
}

export default function ContactRow({ contact: { displayName, phoneNumbers }, isSelected, onPress }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const [firstNumber, ...otherNumbers] = phoneNumbers;
    const tint = TRIGGER_TYPES[displayName.length % TRIGGER_TYPES.length];
    const avatar = (
        <View aria-hidden style={tw`h-10 w-10 items-center justify-center rounded-full bg-${tint}Muted`}>
            <AppText variant="label" weight="SemiBold" color={tint} maxFontSizeMultiplier={1}>
                {getInitials(displayName)}
            </AppText>
        </View>
    );

    return (
        <OptionRow
            leading={avatar}
            title={isolateText(displayName)}
            subtitle={joinDetails([
                isolateText(firstNumber),
                otherNumbers.length > 0 && t('contact.moreNumbers', { count: otherNumbers.length }),
            ])}
            isSelected={isSelected}
            onPress={onPress}
        />
    );
}
