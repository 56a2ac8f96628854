import type { ComponentProps, ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { Button } from '../../../components/Button';

/** The Console's actions are disabled while offline. */
export function ConsoleButton({ disabled, ...button }: ComponentProps<typeof Button>): ReactElement {
    const online = useOnline();
    return <Button {...button} disabled={disabled || !online} />;
}
