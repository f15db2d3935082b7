import ContactEventsPanel from '../components/contact/ContactEventsPanel';
import ContactList from '../components/contact/ContactList';
import PanelLayout from '../components/PanelLayout';
import ScreenFrame from '../components/ScreenFrame';
import StackHeader from '../components/StackHeader';
import { useLocale } from '../hooks/appContext';
import { useContactPicker } from '../hooks/useContactPicker';

export default function ContactPickerScreen({ navigation, route }) {
    const { t } = useLocale();
    const picker = useContactPicker(route.params.trigger, navigation.goBack);
    return (
        <ScreenFrame hasBottomInset={!picker.isPanelVisible}>
            <PanelLayout panel={picker.isPanelVisible && <ContactEventsPanel form={picker.form} />}>
                <StackHeader title={t('trigger.names.contact')} onBack={navigation.goBack} />
                <ContactList picker={picker} />
            </PanelLayout>
        </ScreenFrame>
    );
}
