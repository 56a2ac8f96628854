import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Client } from '@stowgate/client';
import { connect } from '@stowgate/client/live';
import { clientConfigSchema, parseOrRefuse, type DeviceIdentity } from '@stowgate/shared';
import { addNetworkStateListener } from 'expo-network';

import { appSettingsSchema, type AppSettings } from '../config/appSettings';
import { deviceIdentity } from './deviceIdentity';
import { followLastSession } from './lastSession';
import { createListCache, type ListCache } from './listCache';
import { listStorage } from './listStorage';
import { tokenPersistence } from './tokenPersistence';

/** What an entry point hands to the app. */
export interface AppServices {
    /** The one client. Rejects on a first start with no network, and may then be asked again. */
    connect(): Promise<Client>;
    deviceIdentity(): Promise<DeviceIdentity>;
    listCache: ListCache;
}

export function createAppServices(settings: AppSettings): AppServices {
    let connecting: Promise<Client> | undefined;
    return {
        deviceIdentity,
        listCache: createListCache(listStorage),
        connect: () =>
            (connecting ??= connectRemembering(settings).catch((error: unknown) => {
                connecting = undefined;
                throw error;
            })),
    };
}

/** Starts from the server's settings as last seen, so that a cold start needs no network. */
async function connectRemembering(settings: AppSettings): Promise<Client> {
    const { serverUrl } = parseOrRefuse(appSettingsSchema, settings);
    const key = `config:${serverUrl}`;
    const knownConfig = clientConfigSchema.safeParse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null')).data;
    const client = await connect({ serverUrl, knownConfig, persistence: tokenPersistence });
    const current = knownConfig ? client.currentConfig() : Promise.resolve(client.config);
    current.then((config) => AsyncStorage.setItem(key, JSON.stringify(config))).catch(client.connectivity.check);
    addNetworkStateListener(() => void client.connectivity.check());
    followLastSession(client);
    return client;
}
