import { isRevocable, type ShareLink } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fileKind } from '../../../components/fileKind';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/tokens';
import { linkSummary } from '../domain/linkWording';
import { useLinkClock } from '../hooks/useLinkClock';
import { LinkStatePill } from './LinkStatePill';
import { RevokeButton } from './RevokeButton';

interface LinkRowProps {
    link: ShareLink;
    onOpen: (link: ShareLink) => void;
    onRevoke: (link: ShareLink) => void;
}

export function LinkRow({ link, onOpen, onRevoke }: LinkRowProps): ReactElement {
    const now = useLinkClock();
    const { downloads, deliveries } = link;
    const revoke = isRevocable(link, now) && <RevokeButton link={link} compact onPress={() => onRevoke(link)} />;
    return (
        <ListRow
            {...fileKind(link.fileName)}
            title={link.fileName}
            detail={linkSummary(link, now)}
            actions={revoke}
            onPress={() => onOpen(link)}
        >
            <Row wrap style={styles.pills}>
                <LinkStatePill link={link} />
                {downloads > 0 && deliveries === downloads && <Pill label="Delivered" tone="brand" />}
                {deliveries < downloads && <Pill label={`${deliveries} of ${downloads} delivered`} tone="warning" />}
            </Row>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    pills: { gap: space.xs, marginTop: space.xs },
});
