const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro reads the "react-native" entry field before "main". The precompiled builds that "main" names
// contain gesture callbacks that the worklets Babel plugin does not detect.
function preferReactNativeEntry(manifest) {
    const entry = manifest['react-native'];
    return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = function resolveModule(request, options) {
    const defaultResolver = (path, { extensions }) =>
        resolveReactNative(path, { ...options, extensions, packageFilter: preferReactNativeEntry });
    return resolveWorklets(request, { ...options, defaultResolver });
};
