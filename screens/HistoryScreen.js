import { View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import CardList from '../components/CardList';
import EmptyState from '../components/EmptyState';
import ScreenFrame from '../components/ScreenFrame';
import HistoryRow from '../components/settings/HistoryRow';
import StackHeader from '../components/StackHeader';
import { useActions, useAppStore, useLocale, useStyles } from '../hooks/appContext';
import { useNow } from '../hooks/useNow';
import { usePermissionRequests } from '../hooks/usePermissionRequests';

export default function HistoryScreen({ navigation }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { clearHistory, sendTestReminder } = useActions();
    const { fixCapability, requestPermission } = usePermissionRequests();
    const history = useAppStore((state) => state.history);
    const canNotify = useAppStore((state) => state.permissions.notifications);
    const now = useNow();

    async function handleSendTest() {
        await requestPermission('notifications');
        await sendTestReminder();
    }

    return (
        <ScreenFrame hasBottomInset>
            <StackHeader title={t('history.title')} onBack={navigation.goBack} />
            {history.length > 0 ? (
                <CardList focusable data={history} renderRow={(entry) => <HistoryRow entry={entry} now={now} />} />
            ) : (
                <EmptyState icon="notifications" title={t('history.empty.title')} body={t('history.empty.body')} />
            )}
            <View style={tw`content-column gap-2 px-4 pb-4 pt-2`}>
                {!canNotify && (
                    <Banner
                        message={t('reasons.notifications')}
                        actionLabel={t('common.fix')}
                        onAction={() => fixCapability('notifications')}
                    />
                )}
                {history.length > 0 && (
                    <Button variant="plainDanger" label={t('history.clear')} onPress={clearHistory} />
                )}
                <Button label={t('history.sendTest')} onPress={handleSendTest} />
            </View>
        </ScreenFrame>
    );
}
