import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/tokens';
import { useIsWide } from '../../styles/useIsWide';
import { FEATURES } from '../features';
import { SCREENS } from './destinations';
import type { ParamList } from './hooks';
import { LINKING } from './linking';
import { RootStack } from './RootStack';
import { withSection } from './sections';
import { SideBar } from './SideBar';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, primary: colors.brand, background: colors.canvas } };

/** The signed-in app. Features' providers sit above the screens, so long work outlives them. */
export function Shell(): ReactElement {
    const isWide = useIsWide();
    const container = useNavigationContainerRef<ParamList>();
    const [trail, setTrail] = useState<string[]>([]);

    function noteTrail(): void {
        const routes = container.getRootState()?.routes ?? [];
        setTrail(routes.map(({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name));
    }

    function openSection(name: string): void {
        const state = container.getRootState();
        if (state) container.resetRoot(withSection(state, name));
    }

    const screenName = SCREENS.find(({ name }) => name === trail.at(-1))?.name ?? 'Home';
    const screens = (
        <View style={styles.shell}>
            {isWide && <SideBar trail={trail} onOpenSection={openSection} />}
            <View role="main" style={styles.main}>
                <RootStack />
                {FEATURES.map(({ Overlay }, index) => Overlay && <Overlay key={index} screenName={screenName} />)}
            </View>
        </View>
    );
    return (
        <NavigationContainer
            ref={container}
            theme={THEME}
            linking={LINKING}
            documentTitle={{ formatter: (options) => [options?.title, 'Stowgate'].filter(Boolean).join(' · ') }}
            onReady={noteTrail}
            onStateChange={noteTrail}
        >
            {FEATURES.reduceRight((inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner), screens)}
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    shell: { flex: 1, flexDirection: 'row' },
    main: { flex: 1 },
});
