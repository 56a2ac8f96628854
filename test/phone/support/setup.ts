import { configure } from '@testing-library/react-native';

import './native/core';
import './native/files';
import './native/links';
import './native/preview';
import './native/security';

const { outside } = globalThis;

jest.mock('firebase/app', () => globalThis.outside.firebaseApp);
jest.mock('firebase/firestore', () => globalThis.outside.firebaseFirestore);
jest.mock('firebase/functions', () => globalThis.outside.firebaseFunctions);
// The SDK's Node build has no React Native persistence.
jest.mock('firebase/auth', () => ({
    ...globalThis.outside.firebaseAuth,
    getReactNativePersistence: () => globalThis.outside.firebaseAuth.inMemoryPersistence,
}));

Object.assign(globalThis, { fetch: outside.fetch, AbortController: outside.AbortController });
configure({ asyncUtilTimeout: 20_000 });

// Listeners bring changes from the emulators at any moment, which no act() can cover.
const reportError = console.error;
console.error = (...args) => !String(args[0]).includes('not wrapped in act') && reportError(...args);
