import { useLocale } from '../../hooks/appContext';
import { useBackup } from '../../hooks/useBackup';
import Card from '../Card';
import Dialog from '../Dialog';
import ListRow from '../ListRow';
import Section from '../Section';

export default function DataSettings({ onOpenHistory }) {
    const { t } = useLocale();
    const { isImporting, result, clearResult, handleExport, handleImport } = useBackup();
    return (
        <Section title={t('settings.data')}>
            <Card>
                <ListRow
                    icon="notifications"
                    title={t('history.title')}
                    endIcon="chevron-forward"
                    onPress={onOpenHistory}
                />
                <ListRow
                    icon="share"
                    title={t('backup.export')}
                    subtitle={t('backup.exportHint')}
                    onPress={handleExport}
                />
                <ListRow
                    icon="download"
                    title={t('backup.import')}
                    subtitle={t(isImporting ? 'common.loading' : 'backup.importHint')}
                    disabled={isImporting}
                    onPress={handleImport}
                />
            </Card>
            {result && (
                <Dialog {...result} buttons={[{ label: t('common.ok'), onPress: clearResult }]} onClose={clearResult} />
            )}
        </Section>
    );
}
