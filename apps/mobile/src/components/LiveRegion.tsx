import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** A browser reads out news only in a region that was there before it. Phones have `useAnnouncement`. */
export function LiveRegion(props: ViewProps): ReactElement {
    return <View {...props} aria-live={Platform.OS === 'web' ? 'polite' : undefined} />;
}
