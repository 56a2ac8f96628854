import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, space, type Tone } from '../styles/tokens';
import { IconTile, type IconName } from './Icon';
import { Logo } from './Logo';
import { useArrival } from './useArrival';
import { Words } from './Words';

interface GatePageProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    /** Takes the logo's place. */
    icon?: IconName;
    tone?: Tone;
}

/** A screen that stands before the app: one centred column, with no navigation. */
export function GatePage({ title, subtitle, icon, tone, children }: GatePageProps): ReactElement {
    const head = useArrival(title, true);
    return (
        <SafeAreaView role="main" style={styles.page}>
            <KeyboardAvoidingView behavior="padding" style={styles.page}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
                    <View ref={head} style={styles.head}>
                        {icon ? <IconTile name={icon} size={64} tone={tone} /> : <Logo size={64} />}
                        <Words role="heading" size={icon ? 'title' : 'display'} maxFontSizeMultiplier={1.6} centered>
                            {title}
                        </Words>
                        {subtitle !== undefined && (
                            <Words color="secondary" centered>
                                {subtitle}
                            </Words>
                        )}
                    </View>
                    {children}
                </ScrollView>
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.canvas },
    column: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 440,
        gap: space.md,
        padding: space.lg,
    },
    head: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
});
