export const browserFiles = {
    async shareFile(fileName, text) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },

    pickFile() {
        return new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const [file] = input.files;
                resolve({ sizeBytes: file.size, readText: () => file.text() });
            });
            input.click();
        });
    },
};
