import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { warnBeforeClosing } from '../services/closeWarning';
import { Dialog } from './Dialog';

const UNSAVED_FORM = {
    title: 'Discard your changes?',
    consequence: 'What you typed here has not been saved.',
    closeLabel: 'Keep editing',
};

/** Asks before a screen is left, or its tab is closed, with changes that are not saved. */
export function DiscardGuard({
    unsaved,
    wording = UNSAVED_FORM,
}: {
    unsaved: boolean;
    wording?: typeof UNSAVED_FORM;
}): ReactElement | null {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
    useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
    if (!leaving) return null;
    return (
        <Dialog
            icon="pencil-off-outline"
            {...wording}
            danger
            onClose={() => setLeaving(null)}
            action={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
        />
    );
}
