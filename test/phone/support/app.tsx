import { App } from '@stowgate/mobile/src/app/App';
import { createAppServices } from '@stowgate/mobile/src/services/appServices';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, RefreshControl } from 'react-native';

const { outside } = globalThis;
const opened = [];

afterEach(async () => {
    for (const services of opened.splice(0)) {
        const client = await services.connect();
        await client.session.end(null);
        await client.close();
    }
});

/** A new company on this file's stack. */
export async function newCompany() {
    const stack = await outside.stack();
    return { stack, company: await (await outside.support('company')).newCompany(stack) };
}

export async function openApp() {
    const services = createAppServices({ serverUrl: (await outside.stack()).serverUrl });
    opened.push(services);
    render(<App services={services} />);
    return services;
}

export async function press(name: string | RegExp, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
}

/** Android's own Back, through whatever has claimed it. An iPhone has only the button on the screen. */
export async function goBack(iosButton = 'Back') {
    if (Platform.OS === 'ios') return press(iosButton);
    // Lets the screen that has just appeared run its effects.
    await act(async () => undefined);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function pullToRefresh() {
    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

export async function fill(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn(login) {
    await fill('Company ID', login.company);
    await fill('User ID', login.user);
    await fill('Password', login.password);
    await press('Sign in');
}

export async function openAppAs({ login }) {
    const services = await openApp();
    await submitSignIn(login);
    await screen.findByLabelText('Main');
    return services;
}
