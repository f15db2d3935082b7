import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ScreenFrame from '../components/ScreenFrame';
import { useLocale, useServices } from '../hooks/appContext';

export default function CrashScreen() {
    const { t } = useLocale();
    const { localization } = useServices();
    return (
        <ScreenFrame hasBottomInset>
            <EmptyState icon="bandage" tint="warning" title={t('crash.title')} body={t('crash.body')}>
                <Button icon="refresh" label={t('crash.restart')} onPress={localization.reloadApp} />
            </EmptyState>
        </ScreenFrame>
    );
}
