import type { ShareLink } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { Button } from '../../../components/Button';

interface RevokeButtonProps {
    link: ShareLink;
    compact?: boolean;
    onPress: () => void;
}

export function RevokeButton({ link, ...button }: RevokeButtonProps): ReactElement {
    const online = useOnline();
    return (
        <Button {...button} label="Revoke" spokenLabel={`Revoke ${link.fileName}`} kind="danger" disabled={!online} />
    );
}
