import type { ComponentProps, ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { Button, IconButton } from '../../../components/Button';
import { useIsWide } from '../../../styles/useIsWide';

/** The Console's actions are disabled while offline. */
export function ConsoleButton({ disabled, ...button }: ComponentProps<typeof Button>): ReactElement {
    const online = useOnline();
    return <Button {...button} disabled={disabled || !online} />;
}

/** Shows its label where the header has room for it. */
export function HeaderButton({ kind = 'primary', ...button }: ComponentProps<typeof IconButton>): ReactElement {
    const props = { ...button, kind, disabled: !useOnline() };
    return useIsWide() ? <Button {...props} compact /> : <IconButton {...props} />;
}
