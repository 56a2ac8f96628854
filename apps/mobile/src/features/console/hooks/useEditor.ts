import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useConsoleCall, type ConsoleCall } from './useConsoleCall';

interface Editor {
    /** A new item keeps one id through every try, so a save whose reply was lost makes no second item. */
    id: string;
    /** Makes the call, then leaves the screen. */
    finishWith: ConsoleCall;
}

export function useEditor(stored: { id: string } | null): Editor {
    const navigation = useAppNavigation();
    const call = useConsoleCall();
    const [newId] = useState(() => randomUUID());
    return {
        id: stored?.id ?? newId,
        async finishWith(name, input, done) {
            await call(name, input, done);
            if (navigation.isFocused()) navigation.goBack();
        },
    };
}
