import { useLocale, useStyles } from './appContext';

export const MAX_FONT_SCALE = 2;

const TEXT_VARIANTS = {
    title: { fontSize: 30, lineHeight: 40, weight: 'Bold' },
    heading: { fontSize: 20, lineHeight: 28, weight: 'SemiBold' },
    subheading: { fontSize: 17, lineHeight: 26, weight: 'SemiBold' },
    task: { fontSize: 16, lineHeight: 24, weight: 'Medium' },
    body: { fontSize: 15, lineHeight: 22, weight: 'Regular' },
    label: { fontSize: 14, lineHeight: 20, weight: 'Medium' },
    caption: { fontSize: 13, lineHeight: 20, weight: 'Regular' },
    tab: { fontSize: 12, lineHeight: 18, weight: 'Medium' },
};
const FONT_WEIGHTS = { Regular: '400', Medium: '500', SemiBold: '600', Bold: '700' };
const SYSTEM_FONT_LANGUAGES = ['ja', 'ko'];

function getFontStyle(language, weight) {
    if (SYSTEM_FONT_LANGUAGES.includes(language)) {
        return { fontWeight: FONT_WEIGHTS[weight] };
    }
    return { fontFamily: `${language === 'ar' ? 'ReadexPro' : 'Poppins'}-${weight}` };
}

export function useTextStyle({ variant = 'body', weight = TEXT_VARIANTS[variant].weight, color = 'text' }) {
    const { colors } = useStyles();
    const { language, isRightToLeft } = useLocale();
    const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
    return {
        fontSize,
        lineHeight,
        color: colors[color],
        writingDirection: isRightToLeft ? 'rtl' : 'ltr',
        ...getFontStyle(language, weight),
    };
}
