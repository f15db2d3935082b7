import { View } from 'react-native';
import { useActions, useAppStore, useLocale, useStyles } from '../hooks/appContext';
import AppText from './AppText';
import Banner from './Banner';

// Every tab can change stored data, so each reports a failed write.
export default function TabHeader({ title, children }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { requestReconciliation } = useActions();
    const hasSaveError = useAppStore((state) => state.saveError !== null);

    return (
        <View style={tw`content-column gap-2 px-4 pb-2 pt-3`}>
            <View style={tw`flex-row items-center gap-3 px-1`}>
                <View style={tw`flex-1`}>
                    <AppText variant="label" weight="SemiBold" color="primary">
                        {t('common.appName')}
                    </AppText>
                    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                        {title}
                    </AppText>
                </View>
                {children}
            </View>
            {hasSaveError && (
                <Banner
                    tint="danger"
                    icon="alert-circle"
                    message={t('notices.saveFailed')}
                    actionLabel={t('common.retry')}
                    onAction={requestReconciliation}
                />
            )}
        </View>
    );
}
