export function createCodedError(code) {
    return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
