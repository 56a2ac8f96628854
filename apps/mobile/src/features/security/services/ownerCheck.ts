import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export async function hasPasscode(): Promise<boolean> {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for a face or a finger, and falls back to the phone's passcode. */
export async function isOwnerPresent(): Promise<boolean> {
    return (await authenticateAsync({ promptMessage: 'Unlock Stowgate' })).success;
}
