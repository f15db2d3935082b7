import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import AppTextInput from '../components/AppTextInput';
import Banner from '../components/Banner';
import Chip from '../components/Chip';
import FieldError from '../components/FieldError';
import ScreenFrame from '../components/ScreenFrame';
import ScrollColumn from '../components/ScrollColumn';
import Section from '../components/Section';
import StackHeader from '../components/StackHeader';
import TimeWindowField from '../components/triggers/TimeWindowField';
import TriggerFormButtons from '../components/triggers/TriggerFormButtons';
import VisibleNetworks from '../components/wifi/VisibleNetworks';
import { useLocale, useServices, useStyles } from '../hooks/appContext';
import { useWifiPicker } from '../hooks/useWifiPicker';

export default function WifiPickerScreen({ navigation, route }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const { platform } = useServices();
    const picker = useWifiPicker(route.params.trigger, navigation.goBack);
    const { form, caseVariant } = picker;
    const scrollRef = useRef(null);

    // A long list of networks pushes the field and its error off screen.
    useEffect(() => {
        if (form.error) {
            scrollRef.current.scrollToEnd();
        }
    }, [form.error]);

    return (
        <ScreenFrame hasBottomInset>
            <StackHeader title={t('trigger.names.wifi')} onBack={navigation.goBack} />
            <ScrollColumn ref={scrollRef}>
                {platform === 'ios' && <Banner tint="wifi" icon="information-circle" message={t('wifi.iosLimits')} />}
                <VisibleNetworks picker={picker} />
                <Section title={t('wifi.other')}>
                    <AppTextInput
                        label={t('wifi.placeholder')}
                        value={picker.typedName}
                        autoCapitalize="none"
                        autoCorrect={false}
                        returnKeyType="done"
                        style={tw`field-shadow min-h-12 rounded-field bg-surface px-4`}
                        onChangeText={picker.handleType}
                    />
                    <FieldError error={form.error} style={tw`px-1`} />
                    {caseVariant && (
                        <Chip
                            tint="wifi"
                            icon="wifi"
                            label={t('wifi.caseVariant', { name: isolateText(caseVariant) })}
                            style={tw`self-start`}
                            onPress={() => picker.handleSelect(caseVariant)}
                        />
                    )}
                </Section>
                <TimeWindowField form={form} />
            </ScrollColumn>
            <View style={tw`content-column gap-3 px-4 pb-4 pt-2`}>
                {form.trigger.ssid === picker.currentNetwork?.ssid && (
                    <AppText variant="caption" color="textMuted" style={tw`px-6 text-center`}>
                        {t('wifi.alreadyConnected', { name: isolateText(form.trigger.ssid) })}
                    </AppText>
                )}
                <TriggerFormButtons form={form} />
            </View>
        </ScreenFrame>
    );
}
