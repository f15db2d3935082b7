import { View } from 'react-native';
import { useLocale, useServices, useStyles } from '../../hooks/appContext';
import Button from '../Button';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import StatusRow from '../StatusRow';
import ContactRow from './ContactRow';

export default function ContactList({ picker }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { permissions } = useServices();
    const getMessageProps = (key) => ({
        icon: 'people',
        tint: 'contact',
        title: t(`contact.${key}.title`),
        body: t(`contact.${key}.body`),
    });

    switch (picker.status) {
        case 'loading':
            return (
                <View style={tw`flex-1 items-center justify-center`}>
                    <StatusRow isLoading message={t('common.loading')} />
                </View>
            );
        case 'denied':
            return (
                <EmptyState {...getMessageProps('denied')}>
                    <Button
                        icon="settings-outline"
                        label={t('common.settings')}
                        onPress={() => permissions.openSettings('contacts')}
                    />
                </EmptyState>
            );
        case 'failed':
            return (
                <EmptyState icon="people" tint="contact" title={t('contact.failed')}>
                    <Button label={t('common.retry')} onPress={picker.retryLoad} />
                </EmptyState>
            );
        case 'empty':
            return <EmptyState {...getMessageProps('empty')} />;
    }
    return (
        <View style={tw`flex-1`}>
            <View style={tw`content-column px-4 pb-3 pt-1`}>
                <SearchField
                    label={t('contact.search')}
                    value={picker.query}
                    onChangeText={picker.setQuery}
                    onFocus={() => picker.setIsTyping(true)}
                    onBlur={() => picker.setIsTyping(false)}
                />
            </View>
            {picker.contacts.length === 0 ? (
                <EmptyState {...getMessageProps('noMatch')} icon="search" />
            ) : (
                <CardList
                    data={picker.contacts}
                    renderRow={(contact) => (
                        <ContactRow
                            contact={contact}
                            isSelected={contact.id === picker.form.trigger.contactId}
                            onPress={() => picker.handleSelect(contact)}
                        />
                    )}
                />
            )}
        </View>
    );
}
