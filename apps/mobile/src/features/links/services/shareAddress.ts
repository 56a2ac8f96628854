import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android takes an address only as a message. */
export async function shareAddress(url: string, title: string): Promise<void> {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title });
}
