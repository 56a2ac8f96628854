import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Facts } from '../../../components/Facts';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../styles/tokens';

interface RecordSheetProps {
    title: string;
    facts: Record<string, string | null>;
    onClose: () => void;
}

/** One row of a log in full, since a list cuts long names short. */
export function RecordSheet({ facts, ...sheet }: RecordSheetProps): ReactElement {
    return (
        <Sheet {...sheet}>
            <View style={styles.facts}>
                <Facts facts={facts} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    facts: { padding: space.sm },
});
