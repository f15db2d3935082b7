import { AppState } from 'react-native';

export function addForegroundListener(listener) {
    return AppState.addEventListener('change', (state) => {
        if (state === 'active') {
            listener();
        }
    });
}
