import { clear, createStore, get, set } from 'idb-keyval';

import type { ListStorage } from './listCache';

const store = createStore('stowgate-lists', 'lists');

export const listStorage: ListStorage = {
    getItem: (key) => get<string>(key, store),
    setItem: (key, value) => set(key, value, store),
    clear: () => clear(store),
};
