import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

const CHANNEL_ID = 'transfers';

export async function askToNotify(): Promise<void> {
    // Android shows its question only once a channel exists.
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Finished transfers',
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** A local notification, for someone who has left the app and allows them. */
export async function notifyIfAway(title: string): Promise<void> {
    if (AppState.currentState === 'active' || !(await Notifications.getPermissionsAsync()).granted) return;
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ content: { title }, trigger });
}
