import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';

/** A browser has no native build to ask. */
export const APP_VERSION = nativeApplicationVersion
    ? `Version ${nativeApplicationVersion} (${nativeBuildVersion})`
    : `Version ${Constants.expoConfig?.version}`;
