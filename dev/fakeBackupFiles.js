export function createFakeBackupFiles() {
    const sharedFiles = [];
    let pickedText = null;

    return {
        service: {
            shareFile(fileName, text) {
                sharedFiles.push({ fileName, text });
            },
            pickFile() {
                const text = pickedText;
                return text === null
                    ? null
                    : { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
            },
        },
        controls: {
            getSharedFiles: () => [...sharedFiles],
            setPickedFile(text) {
                pickedText = text;
            },
        },
    };
}
