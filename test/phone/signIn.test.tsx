import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '@stowgate/mobile/src/app/App';
import { saveGeneratedFile } from '@stowgate/mobile/src/services/generatedFiles';
import { MINUTE_MS } from '@stowgate/shared';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { isRootedExperimentalAsync } from 'expo-device';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { getItemAsync } from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import { AccessibilityInfo, AppState, Linking, Modal, Platform } from 'react-native';

import { fill, goBack, newCompany, openApp, openAppAs, press, submitSignIn } from './support/app';
import { phoneDisk } from './support/native/fileSystem';

const EMPTY_BOX = 'No files yet — upload your first file';
const LOCKED = 'Stowgate is locked';
const realNow = Date.now;
const [tokenStorage] = jest.mocked(getReactNativePersistence).mock.lastCall;
const appStateListeners = new Set<[string, (status?: string) => void]>();

const emit = (event: string, status?: string) =>
    act(async () => appStateListeners.forEach(([name, listener]) => name === event && listener(status)));

async function leaveFor(ms: number) {
    await emit('change', 'background');
    const before = Date.now;
    Date.now = () => before() + ms;
    await emit('change', 'active');
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(AppState.addEventListener).mockImplementation((...entry) => {
        appStateListeners.add(entry);
        return { remove: () => appStateListeners.delete(entry) };
    });
});
afterEach(() => void (Date.now = realNow));

test('a rooted phone is refused, and a sound one sets up a second factor and signs in', async () => {
    const { stack, company } = await newCompany();
    await company.admin.call('setPolicy', { secondFactor: 'all' });
    jest.mocked(isRootedExperimentalAsync).mockResolvedValueOnce(true);
    await openApp();
    await submitSignIn(company.admin.login);
    expect(await screen.findByText('This device does not meet company policy')).toBeOnTheScreen();
    await waitFor(() =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            expect.stringContaining('company policy'),
        ),
    );

    await press('Sign in');
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await press('Open authenticator');
    const [, secret] = /^otpauth:.*secret=(\w+)/.exec(jest.mocked(Linking.openURL).mock.lastCall[0]);
    await fill('Authenticator code', (await globalThis.outside.support('authenticator')).nextCode(stack, secret));
    await press('Turn on');
    await press('I have saved them');
    expect(await screen.findByText(EMPTY_BOX)).toBeOnTheScreen();

    const { docs } = await stack.db.loginEvents.where('companyId', '==', company.id).get();
    const fromPhone = docs.map((row) => row.data()).filter((event) => event.deviceType === Platform.OS);
    expect(
        fromPhone
            .map((event) => event.result)
            .sort()
            .join(' '),
    ).toBe('code_required device_denied success');
});

test('Back leads from a later step of sign-in to its first', async () => {
    const { company } = await newCompany();
    await company.admin.call('setPolicy', { deviceMode: 'approval' });
    await openApp();
    await submitSignIn(company.admin.login);
    await screen.findByText('Device Pending');

    await goBack('Back to sign-in');
    expect(await screen.findByLabelText('User ID')).toHaveDisplayValue('admin');
});

test("an admin's lock shows its reason, wipes lists and copies, and keeps the fingerprint", async () => {
    const { company } = await newCompany();
    const ann = await company.addUser('ann');
    const { listCache } = await openAppAs(ann);
    const cachedUser = () => listCache.read(ann.id, `users/${ann.id}`);
    await saveGeneratedFile('notes.txt', 'text/plain', [Uint8Array.of(1)]);
    const fingerprint = await AsyncStorage.getItem('fingerprint');
    expect(await cachedUser()).toHaveLength(1);
    expect(phoneDisk.appFiles()).toHaveLength(1);

    await company.admin.call('lockUser', { userId: ann.id });
    expect(await screen.findByText('Account locked by administrator')).toBeOnTheScreen();
    await waitFor(async () => expect(await cachedUser()).toBeNull());
    expect(phoneDisk.appFiles()).toHaveLength(0);
    expect(await AsyncStorage.getItem('fingerprint')).toBe(fingerprint);
});

test('an idle phone locks over an open dialog, and only its owner opens it, also after a restart', async () => {
    const { company } = await newCompany();
    const services = await openAppAs(company.admin);
    await press('Settings');
    await press('Lock the app when idle for: Never');
    await press('5 minutes');
    await screen.findByRole('button', { name: 'Lock the app when idle for: 5 minutes' });
    await press(/Second Factor/);
    await press('Set up');
    await fill('Password', 'half typed');
    await leaveFor(2 * MINUTE_MS);
    expect(screen.queryByText(LOCKED)).toBeNull();

    await leaveFor(3 * MINUTE_MS);
    await leaveFor(0);
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByLabelText('Password')).toBeNull();
    expect(screen.queryByText('Second Factor')).toBeNull();
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
    fireEvent.press(screen.getAllByRole('button', { name: 'Unlock' })[0]);
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('half typed');

    await leaveFor(5 * MINUTE_MS);
    screen.unmount();
    render(<App services={services} />);
    expect(await screen.findByText(LOCKED)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Main')).toBeNull();
});

test('a sign-in that the keychain kept through a reinstall is dropped, so reinstalling opens no lock', async () => {
    await tokenStorage.setItem('firebase:authUser', 'tokens');
    expect(await tokenStorage.getItem('firebase:authUser')).toBe('tokens');

    await AsyncStorage.clear();
    expect(await getItemAsync('firebase_authUser')).toBe('tokens');
    expect(await tokenStorage.getItem('firebase:authUser')).toBeNull();
    expect(await getItemAsync('firebase_authUser')).toBeNull();
});

test("the app hides in the switcher, and follows the company's screenshot switch and idle limit", async () => {
    const { company } = await newCompany();
    await openAppAs(company.admin);
    await screen.findByText(EMPTY_BOX);
    expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
    await emit('blur');
    await emit('change', 'inactive');
    expect(screen.queryByText(EMPTY_BOX)).toBeNull();
    if (Platform.OS === 'ios') expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalled();
    else expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('switcher');
    await emit('change', 'active');
    expect(screen.getByText(EMPTY_BOX)).toBeOnTheScreen();

    await company.admin.call('setPolicy', { blockScreenshots: true, idleMinutes: 10 });
    await waitFor(() => expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('policy'));
    jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockClear();
    await leaveFor(0);
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('policy');
    await company.admin.call('setPolicy', { blockScreenshots: false });
    await waitFor(() => expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledWith('policy'));

    jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);
    await leaveFor(10 * MINUTE_MS);
    expect(await screen.findByText(/no passcode to lock Stowgate with, so you were signed out/)).toBeOnTheScreen();
});
