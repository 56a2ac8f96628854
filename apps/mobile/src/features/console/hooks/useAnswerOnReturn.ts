import type { CallName, CallOutput, CallRequest } from '@stowgate/shared';
import { useEffect } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAnswer, type Answer } from '../../../app/state/useAnswer';

/** Counts and searches have no listeners, so they are asked for again when the admin comes back from another screen. */
export function useAnswerOnReturn<Name extends CallName>(
    name: Name,
    input: CallRequest<Name> | null,
): Answer<CallOutput<Name>> {
    const navigation = useAppNavigation();
    const asked = useAnswer(name, input);
    const { retry } = asked;
    useEffect(() => {
        let hasLeft = false;
        const stops = [
            navigation.addListener('blur', () => void (hasLeft = true)),
            navigation.addListener('focus', () => hasLeft && retry()),
        ];
        return () => stops.forEach((stop) => stop());
    }, [navigation, retry]);
    return asked;
}
