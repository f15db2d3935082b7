import { Image, Linking, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import ScreenFrame from '../components/ScreenFrame';
import ScrollColumn from '../components/ScrollColumn';
import Section from '../components/Section';
import StackHeader from '../components/StackHeader';
import { useLocale, useServices, useStyles } from '../hooks/appContext';

// The names of sources and licences are not translated.
const CREDITS = [
    { key: 'towns', source: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org/about.html' },
    {
        key: 'wards',
        source: 'Countries States Cities Database by dr5hn · ODbL 1.0',
        url: 'https://github.com/dr5hn/countries-states-cities-database',
    },
    { key: 'stations', source: 'Trainline EU stations · ODbL 1.0', url: 'https://github.com/trainline-eu/stations' },
    { key: 'airports', source: 'OurAirports', url: 'https://ourairports.com/data/' },
    { key: 'placeList', source: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
    { key: 'map', source: '© Mapbox · © OpenStreetMap', url: 'https://www.mapbox.com/about/maps/' },
];

export default function AboutScreen({ navigation }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const { appVersion } = useServices();

    return (
        <ScreenFrame hasBottomInset>
            <StackHeader title={t('about.title')} onBack={navigation.goBack} />
            <ScrollColumn>
                <View style={tw`items-center px-4 py-4`}>
                    <Image
                        aria-hidden
                        source={require('../assets/images/icon.png')}
                        style={tw`mb-3 h-20 w-20 rounded-[18px]`}
                    />
                    <AppText variant="heading">{t('common.appName')}</AppText>
                    <AppText variant="caption" color="textMuted">
                        {t('about.version', { version: appVersion })}
                    </AppText>
                    <AppText color="textMuted" style={tw`mt-3 max-w-80 text-center`}>
                        {t('about.privacy')}
                    </AppText>
                </View>
                <Section title={t('about.credits')}>
                    <Card>
                        {CREDITS.map(({ key, source, url }) => (
                            <ListRow
                                key={key}
                                role="link"
                                title={t(`about.${key}`)}
                                subtitle={isolateText(source)}
                                endIcon="open-outline"
                                onPress={() => Linking.openURL(url)}
                            />
                        ))}
                        <ListRow
                            title={t('about.fonts')}
                            subtitle={isolateText('Poppins, Readex Pro · OFL 1.1; Ionicons · MIT')}
                        />
                    </Card>
                </Section>
            </ScrollColumn>
        </ScreenFrame>
    );
}
