import { TextInput } from 'react-native';
import { useLocale, useStyles } from '../hooks/appContext';
import { MAX_FONT_SCALE, useTextStyle } from '../hooks/useTextStyle';

export default function AppTextInput({ label, variant, style, ...inputProps }) {
    const { tw, colors } = useStyles();
    const { isRightToLeft } = useLocale();
    const { lineHeight, ...textStyle } = useTextStyle({ variant });

    return (
        <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                tw`min-h-11 px-0 py-2`,
                textStyle,
                // On iOS a lineHeight moves single-line text off centre.
                inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
                // Unlike Text, TextInput is not aligned by the layout direction.
                { textAlign: isRightToLeft ? 'right' : 'left' },
                style,
            ]}
            {...inputProps}
        />
    );
}
