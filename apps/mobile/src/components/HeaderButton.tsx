import type { ComponentProps, ReactElement } from 'react';

import { useOnline } from '../app/state/services';
import { useIsWide } from '../styles/useIsWide';
import { Button, IconButton } from './Button';

/** An action that needs the server. It shows its label where the header has room for it. */
export function HeaderButton({ kind = 'primary', ...button }: ComponentProps<typeof IconButton>): ReactElement {
    const props = { ...button, kind, disabled: !useOnline() || button.disabled };
    return useIsWide() ? <Button {...props} compact /> : <IconButton {...props} />;
}
