import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from './Dialog';

/** Asks before a screen is left with changes that are not saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
    if (!leaving) return null;
    return (
        <Dialog
            icon="pencil-off-outline"
            title="Discard your changes?"
            consequence="What you typed here has not been saved."
            danger
            closeLabel="Keep editing"
            onClose={() => setLeaving(null)}
            action={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
        />
    );
}
