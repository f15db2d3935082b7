import { View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import Banner from '../Banner';
import IconButton from '../IconButton';
import SearchField from '../SearchField';

export default function LocationSearchBar({ picker, onLayout }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { lookup, user } = picker;

    return (
        <View pointerEvents="box-none" style={tw`content-column gap-2 px-4 py-3`} onLayout={onLayout}>
            <View style={tw`flex-row gap-2`}>
                <SearchField
                    label={t('location.search')}
                    value={picker.query}
                    style={tw`flex-1`}
                    onChangeText={picker.handleQueryChange}
                />
                <IconButton
                    icon="locate"
                    color="primary"
                    accessibilityLabel={t('location.useMine')}
                    style={tw`field-shadow h-12 w-12 rounded-field bg-surface`}
                    onPress={picker.handleUseMyLocation}
                />
            </View>
            {lookup.failure === 'offline' && <Banner icon="cloud-offline" message={t('location.offline')} />}
            {lookup.failure === 'failed' && (
                <Banner message={t('location.failed')} actionLabel={t('common.retry')} onAction={lookup.retryLoad} />
            )}
            {user.status === 'locating' && <Banner tint="primary" icon="navigate" message={t('location.locating')} />}
            {user.status === 'notFound' && (
                <Banner
                    message={t('location.notFound')}
                    actionLabel={t('common.retry')}
                    onAction={picker.handleUseMyLocation}
                />
            )}
            {user.status === 'denied' && !picker.pin && (
                <Banner message={t('location.denied')} actionLabel={t('common.fix')} onAction={user.fixAccess} />
            )}
        </View>
    );
}
