import { setStringAsync } from 'expo-clipboard';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useToasts } from '../../../app/state/toasts';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { colors, radius, space } from '../../../styles/tokens';

interface SecretTextProps extends PropsWithChildren {
    /** What the text is, for "Copy key". */
    noun: string;
    text: string;
    /** What is copied, where the text is laid out for reading. */
    exact?: string;
}

/** Text to be typed or kept exactly. Its children are more buttons beside Copy. */
export function SecretText({ noun, text, exact = text, children }: SecretTextProps): ReactElement {
    const toasts = useToasts();
    const copy = useAction(async () => {
        if (await setStringAsync(exact)) toasts.success(`Copied the ${noun}`);
        else toasts.failure(`The ${noun} could not be copied. Select the text instead`);
    });
    return (
        <>
            <View style={styles.well}>
                <Words selectable centered testID={`stowgate.secondFactor.${noun}`} style={styles.text}>
                    {text}
                </Words>
            </View>
            <Row wrap>
                <Button label={`Copy ${noun}`} icon="content-copy" kind="secondary" compact grow onPress={copy.run} />
                {children}
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    well: { paddingVertical: 12, paddingHorizontal: space.sm, borderRadius: radius.md, backgroundColor: colors.inset },
    text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
