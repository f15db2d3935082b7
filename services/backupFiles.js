import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The file stays in the cache directory: on Android the receiving app may read it after shareAsync has resolved.
async function shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function pickFile() {
    // No type filter, because some Android document providers report JSON as application/octet-stream.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) {
        return null;
    }
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
}

export function createBackupFiles() {
    return { shareFile, pickFile };
}
