import { useTextScale } from './textScale';

const LARGE_FROM_SCALE = 1.3;

/** Whether what usually stands side by side has to go one beneath the other. */
export function useIsTextLarge(): boolean {
    return useTextScale() >= LARGE_FROM_SCALE;
}
