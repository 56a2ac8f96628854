import type { ReactElement } from 'react';

/** Not a Pressable, which the Modal would count among the places that Tab goes round. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
    return <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
