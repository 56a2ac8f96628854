import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/useAnnouncement';
import { useOnline } from '../state/services';
import { SCREENS, TABS, useAllowed } from './destinations';
import type { ParamList } from './hooks';
import { isSectionRoute } from './sections';
import { TabBar } from './TabBar';
import { useHasTabBar } from './tabs';

const Stack = createStackNavigator<ParamList>();
const Tabs = createBottomTabNavigator();

const screenLayout = ({ children }: PropsWithChildren): ReactElement => <FocusedOnly>{children}</FocusedOnly>;
// Detaching is `display: none` in a browser, which loses a list's scroll position.
const detachPreviousScreen = Platform.OS !== 'web';

export function RootStack(): ReactElement {
    const screens = useAllowed(SCREENS);
    useAnnouncement(useOnline() ? null : 'Offline');
    return (
        <Stack.Navigator
            screenLayout={screenLayout}
            screenOptions={{ headerShown: false, cardStyle: styles.fill, detachPreviousScreen }}
        >
            <Stack.Screen name="Home" component={HomeTabs} />
            {screens.map(({ name, component, title }) => (
                <Stack.Screen key={name} name={name} component={component} options={{ title }} />
            ))}
        </Stack.Navigator>
    );
}

function HomeTabs(): ReactElement {
    const hasTabBar = useHasTabBar();
    const tabs = useAllowed(TABS);
    return (
        <Tabs.Navigator
            screenLayout={screenLayout}
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation }) =>
                hasTabBar && (
                    <TabBar tabs={tabs} active={state.routes[state.index]?.name} onSelect={navigation.navigate} />
                )
            }
        >
            {tabs.map(({ name, component, title }) => (
                <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
            ))}
        </Tabs.Navigator>
    );
}

/** In a browser a covered screen would still take the keyboard's focus. */
function FocusedOnly({ children }: PropsWithChildren): ReactElement | null {
    const covered = !useIsFocused() && Platform.OS === 'web';
    const route = useRoute();
    const lastSectionKey = useNavigationState(({ routes }) => routes.findLast(isSectionRoute)?.key);
    // An earlier section is only a place to go back to, and need not keep its lists live.
    if (isSectionRoute(route) && route.key !== lastSectionKey) return null;
    return <View style={[styles.fill, covered && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: { visibility: 'hidden' },
});
