import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Splash } from '../components/Splash';
import type { AppServices } from '../services/appServices';
import { colors } from '../styles/tokens';
import { Connection } from './Connection';
import { SessionSwitch } from './SessionSwitch';
import { ServicesContext } from './state/services';

export function App({ services }: { services: AppServices }): ReactElement {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={Crash}>
                    <ServicesContext value={services}>
                        <Connection>
                            <SessionSwitch />
                        </Connection>
                    </ServicesContext>
                </ErrorBoundary>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

function Crash({ resetErrorBoundary }: FallbackProps): ReactElement {
    return <Splash problem="Something went wrong. Your files are not affected." onRetry={resetErrorBoundary} />;
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.canvas },
});
