import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Login } from '@stowgate/shared';

const COMPANY_KEY = 'lastLogin.company';
const USER_KEY = 'lastLogin.user';

export type LastLogin = Pick<Login, 'company' | 'user'>;

// These only save typing, so a storage that fails must not stand in the way of signing in.
const stored = (key: string): Promise<string | null> => AsyncStorage.getItem(key).catch(() => null);

export async function readLastLogin(): Promise<LastLogin> {
    const [company, user] = await Promise.all([stored(COMPANY_KEY), stored(USER_KEY)]);
    return { company: company ?? '', user: user ?? '' };
}

export async function rememberLogin({ company, user }: LastLogin): Promise<void> {
    await Promise.allSettled([AsyncStorage.setItem(COMPANY_KEY, company), AsyncStorage.setItem(USER_KEY, user)]);
}
