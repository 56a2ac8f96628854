import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space, type Tone } from '../styles/tokens';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    message: string;
    detail?: string;
    tone?: Tone;
}

/** Its children are the action to take. */
export function EmptyState({ icon, message, detail, tone, children }: EmptyStateProps): ReactElement {
    useAnnouncement(tone === 'danger' ? message : null);
    return (
        <View style={styles.state}>
            <IconTile name={icon} size={64} tone={tone} />
            <Words bold centered role={tone === 'danger' ? 'alert' : undefined}>
                {message}
            </Words>
            {detail !== undefined && (
                <Words size="label" color="secondary" centered style={styles.detail}>
                    {detail}
                </Words>
            )}
            {children}
        </View>
    );
}

/** What stands in for content that has not come: a spinner, or the reason with a way to try again. */
export function Awaiting({ error, retry }: { error?: { message: string } | null; retry?: () => void }): ReactElement {
    if (!error)
        return <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} style={styles.state} />;
    return (
        <EmptyState icon="alert-circle-outline" tone="danger" message={error.message}>
            {retry && <Button label="Retry" kind="secondary" icon="refresh" onPress={retry} />}
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.md },
    detail: { maxWidth: 440, marginTop: -space.sm },
});
