import type { ShareLink } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '../../../app/state/services';
import { Button, IconButton } from '../../../components/Button';
import { space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';

interface RevokeButtonProps {
    link: ShareLink;
    /** For a row, where a phone has room for only the icon. */
    compact?: boolean;
    onPress: () => void;
}

export function RevokeButton({ link, compact, onPress }: RevokeButtonProps): ReactElement {
    const isWide = useIsWide();
    const button = { kind: 'danger', disabled: !useOnline(), onPress } as const;
    const spokenLabel = `Revoke ${link.fileName}`;
    return (
        <View style={compact && styles.inRow}>
            {compact && !isWide ? (
                <IconButton {...button} label={spokenLabel} icon="link-variant-off" />
            ) : (
                <Button {...button} label="Revoke" spokenLabel={spokenLabel} compact />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    inRow: { paddingRight: space.sm },
});
