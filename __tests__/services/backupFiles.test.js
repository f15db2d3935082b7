import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createBackupFiles } from '../../services/backupFiles';
import { createCodedError } from './support/codedError';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    const textsByUri = new Map();

    class MockFile {
        constructor(...segments) {
            this.uri = segments.join('/');
        }

        get size() {
            return Buffer.byteLength(textsByUri.get(this.uri));
        }

        write(text) {
            textsByUri.set(this.uri, text);
        }

        async text() {
            return textsByUri.get(this.uri);
        }
    }

    return { File: MockFile, Paths: { cache: 'file:///cache' } };
});

const { shareFile, pickFile } = createBackupFiles();

describe('shareFile', () => {
    test('shares the file from the cache directory as JSON', async () => {
        await shareFile('backup.json', '{"tasks":[]}');

        const [uri, options] = shareAsync.mock.lastCall;
        expect(uri).toBe('file:///cache/backup.json');
        expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
    });

    test('writes the text to the shared file', async () => {
        await shareFile('backup.json', '{"tasks":[]}');

        const [uri] = shareAsync.mock.lastCall;
        expect(await new File(uri).text()).toBe('{"tasks":[]}');
    });

    test('rejects when sharing fails', async () => {
        shareAsync.mockRejectedValueOnce(createCodedError('ERR_SHARING_FAILED'));

        await expect(shareFile('backup.json', '{}')).rejects.toThrow('ERR_SHARING_FAILED');
    });
});

describe('pickFile', () => {
    test('reads the size and the text from the cached copy', async () => {
        const uri = 'file:///cache/DocumentPicker/backup.json';
        new File(uri).write('"Łódź"');
        getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, size: null }] });

        const file = await pickFile();

        expect(file.sizeBytes).toBe(9);
        expect(await file.readText()).toBe('"Łódź"');
    });

    test('returns null when the user cancels', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await pickFile()).toBeNull();
    });
});
