import { Text } from 'react-native';
import { MAX_FONT_SCALE, useTextStyle } from '../hooks/useTextStyle';

export default function AppText({ variant, weight, color, style, ...textProps }) {
    const textStyle = useTextStyle({ variant, weight, color });
    return (
        <Text
            lineBreakStrategyIOS="hangul-word"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[textStyle, style]}
            {...textProps}
        />
    );
}
