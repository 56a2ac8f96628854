import { formatDateTime } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { colors, radius, space } from '../../../styles/tokens';
import type { LinkResultModel } from '../hooks/useCreateLinkPage';

export function LinkResult({ url, expiresAt, maxDownloads, hasPassword, ...actions }: LinkResultModel): ReactElement {
    return (
        <>
            <Section title="Your link is ready">
                <Words testID="stowgate.createLink.url" size="label" color="brandBright" selectable style={styles.url}>
                    {url}
                </Words>
                <Row wrap>
                    <Button label="Copy" icon="content-copy" grow onPress={actions.copy} />
                    <Button label="Share" icon="share-variant-outline" kind="secondary" grow onPress={actions.share} />
                </Row>
                <Facts
                    facts={{
                        Expires: formatDateTime(expiresAt),
                        Downloads: maxDownloads === null ? 'Unlimited' : `At most ${maxDownloads}`,
                        Password: hasPassword ? 'Send it separately' : 'None',
                    }}
                />
            </Section>
            <Notice message="Copy or share the link now: it is not shown again. The Links tab tells you when the file has arrived." />
            <Button label="Done" kind="secondary" onPress={actions.done} />
        </>
    );
}

const styles = StyleSheet.create({
    url: {
        padding: space.md,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.inset,
    },
});
