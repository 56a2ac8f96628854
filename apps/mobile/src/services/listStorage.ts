import Storage from 'expo-sqlite/kv-store';

import type { ListStorage } from './listCache';

export const listStorage: ListStorage = Storage;
