import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import './native/core';
import './native/files';
import './native/links';
import './native/preview';
import './native/security';

const { outside } = globalThis;

jest.mock('firebase/app', () => globalThis.outside.firebaseApp);
// The SDK does not recognise the sandbox's arrays and dates, so values are copied out to it.
jest.mock('firebase/firestore', () => {
    const { firebaseFirestore, structuredClone } = globalThis.outside;
    const where = (field, operator, value) => firebaseFirestore.where(field, operator, structuredClone(value));
    return { ...firebaseFirestore, where };
});
jest.mock('firebase/functions', () => globalThis.outside.firebaseFunctions);
// The SDK's Node build has no React Native persistence.
jest.mock('firebase/auth', () => ({
    ...globalThis.outside.firebaseAuth,
    getReactNativePersistence: jest.fn(() => globalThis.outside.firebaseAuth.inMemoryPersistence),
}));

Object.assign(globalThis, { fetch: outside.fetch, AbortController: outside.AbortController });
// The preset's phone has its text at twice the usual size.
const PHONE_WINDOW = { ...Dimensions.get('window'), fontScale: 1 };
beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }));
configure({ asyncUtilTimeout: 20_000 });

// Listeners bring changes at any moment, which no act() can cover. The deprecation is React Navigation's.
const NOT_OURS = /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['error', 'warn']) {
    const report = console[level];
    console[level] = (...args) => !NOT_OURS.test(String(args[0])) && report(...args);
}
