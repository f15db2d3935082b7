import Card from '../components/Card';
import ListRow from '../components/ListRow';
import ScreenFrame from '../components/ScreenFrame';
import ScrollColumn from '../components/ScrollColumn';
import DataSettings from '../components/settings/DataSettings';
import GeneralSettings from '../components/settings/GeneralSettings';
import PermissionSettings from '../components/settings/PermissionSettings';
import TabHeader from '../components/TabHeader';
import { useLocale } from '../hooks/appContext';

export default function AppSettingsScreen({ navigation }) {
    const { t } = useLocale();
    return (
        <ScreenFrame>
            <TabHeader title={t('tabs.settings')} />
            <ScrollColumn>
                <GeneralSettings />
                <PermissionSettings />
                <DataSettings onOpenHistory={() => navigation.navigate('History')} />
                <Card>
                    <ListRow
                        icon="information-circle"
                        title={t('about.title')}
                        endIcon="chevron-forward"
                        onPress={() => navigation.navigate('About')}
                    />
                </Card>
            </ScrollColumn>
        </ScreenFrame>
    );
}
