import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useLocale } from '../hooks/appContext';

export default function SheetBackdrop(props) {
    const { t } = useLocale();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.close')}
            accessibilityHint={t('common.close')}
        />
    );
}
