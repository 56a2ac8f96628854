import { CommonActions, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';

import { useIsWide } from '../../styles/useIsWide';
import { forStaff } from '../feature';
import { useAccount } from '../state/account';
import { useAppNavigation } from './hooks';

/** A wide screen has the side bar, and a guest has only Shared. */
export function useHasTabBar(): boolean {
    const isWide = useIsWide();
    return forStaff(useAccount()) && !isWide;
}

/** The address of a file or folder does not tell its tab. Once its root is known, this lays that tab beneath it. */
export function useTabOfRoot(knownRootId: string | undefined): void {
    const navigation = useAppNavigation();
    const { key } = useRoute();
    const { myBoxId } = useAccount().user;
    // Not with the first render: a navigator that is mounting then overwrites its state.
    const rootId = useDeferredValue(knownRootId ?? null, null);
    // Once only: Back should lead to where the user came from, also after Trash has switched to another root.
    const isLaid = useRef(false);
    useEffect(() => {
        const [home, first] = navigation.getState().routes;
        if (!rootId || first?.key !== key || isLaid.current) return;
        isLaid.current = true;
        const screen = rootId === myBoxId ? 'MyBox' : 'Shared';
        const beneath = home?.state?.routes[home.state.index ?? 0]?.name ?? 'MyBox';
        if (screen !== beneath) navigation.dispatch({ ...CommonActions.setParams({ screen }), source: home?.key });
    }, [navigation, key, rootId, myBoxId]);
}
