import type { Ref } from 'react';
import type { View } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

/** Tells a screen reader which screen has come up. Only a browser needs a ref to that screen. */
export function useArrival(title: string, isShown: boolean): Ref<View> {
    useAnnouncement(isShown ? title : null);
    return null;
}
