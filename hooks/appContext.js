import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);

export function useServices() {
    return useContext(AppContext).services;
}

export function useLocale() {
    return useContext(AppContext).locale;
}

export function useStyles() {
    return useContext(AppContext).styles;
}

export function useStoreApi() {
    return useContext(AppContext).store;
}

export function useAppStore(selector) {
    return useStore(useStoreApi(), selector);
}

// Actions never change, so this does not subscribe.
export function useActions() {
    return useStoreApi().getState();
}
