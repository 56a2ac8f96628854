import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { radius, space } from '../styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** The location data's licence asks for this wherever places are shown. */
export function LocationCredit(): ReactElement {
    return (
        <Tappable
            role="link"
            hitSlop={10}
            onPress={() => void Linking.openURL('https://db-ip.com')}
            style={styles.link}
        >
            <Words size="caption" color="faint">
                IP Geolocation by DB-IP
            </Words>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    link: { alignSelf: 'center', marginBottom: space.xs, padding: space.xs, borderRadius: radius.sm },
});
