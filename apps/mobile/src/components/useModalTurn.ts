import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A Modal that is unmounted never reports that it has gone. Without an animation, that takes a frame or two. */
const MODAL_LEAVES_MS = 150;

let modalsInTheWay = 0;

/** Whether a Modal may show yet. iOS silently drops one that is presented while another is leaving. */
export function useModalTurn(): boolean {
    const [hasTurn, setHasTurn] = useState(() => modalsInTheWay === 0);
    useEffect(() => {
        if (Platform.OS !== 'ios') return undefined;
        modalsInTheWay += 1;
        const waiting = setTimeout(setHasTurn, MODAL_LEAVES_MS, true);
        return () => {
            clearTimeout(waiting);
            setTimeout(() => (modalsInTheWay -= 1), MODAL_LEAVES_MS);
        };
    }, []);
    return hasTurn;
}
