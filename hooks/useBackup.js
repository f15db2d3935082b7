import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { assertBackupFits } from '../store/backupFormat';
import { ValidationError } from '../store/ValidationError';
import { useActions, useLocale, useServices } from './appContext';

export function useBackup() {
    const { backupFiles, clock } = useServices();
    const { exportBackup, importBackup } = useActions();
    const { t } = useLocale();
    const [isImporting, setIsImporting] = useState(false);
    const [result, setResult] = useState(null);

    async function handleExport() {
        try {
            await backupFiles.shareFile(`thereupon-${lightFormat(clock.getNow(), 'yyyy-MM-dd')}.json`, exportBackup());
        } catch {
            setResult({ title: t('backup.exportFailed'), message: t('backup.exportFailedBody') });
        }
    }

    async function importFile(file) {
        // Checked before reading, so that a large file never reaches memory.
        assertBackupFits(file.sizeBytes);
        const counts = await importBackup(await file.readText());
        const lines = Object.entries(counts)
            .filter(([, count]) => count > 0)
            .map(([name, count]) => t(`backup.${name}`, { count }));
        setResult({ title: t('backup.imported'), message: lines.join('\n') || t('backup.nothingNew') });
    }

    async function handleImport() {
        setIsImporting(true);
        try {
            const file = await backupFiles.pickFile();
            if (file) {
                await importFile(file);
            }
        } catch (error) {
            const cause = t(error instanceof ValidationError ? error.translationKey : 'errors.backup.unreadable');
            setResult({ title: t('backup.importFailed'), message: `${cause}\n${t('backup.nothingChanged')}` });
        }
        setIsImporting(false);
    }

    return { isImporting, result, clearResult: () => setResult(null), handleExport, handleImport };
}
