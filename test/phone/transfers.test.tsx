import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Sheet } from '@stowgate/mobile/src/components/Sheet';
import { wipeTransfers } from '@stowgate/mobile/src/features/transfers/services/wipeTransfers';
import { downloadedFiles } from '@stowgate/mobile/src/services/downloadedFiles';
import { saveGeneratedFile } from '@stowgate/mobile/src/services/generatedFiles';
import { notifyIfAway } from '@stowgate/mobile/src/services/notifications';
import { pickedFiles } from '@stowgate/mobile/src/services/pickedFiles';
import { pickDocuments, pickPhotos } from '@stowgate/mobile/src/services/pickers';
import { App } from '@stowgate/mobile/src/app/App';
import { CHUNK_BYTES } from '@stowgate/shared';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, View } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { newCompany, openAppAs, press } from './support/app';
import { lastShared, offerDocuments, offerPhotos } from './support/native/files';
import { phoneDisk } from './support/native/fileSystem';

const isIos = Platform.OS === 'ios';
const TWO_CHUNKS = randomBytes(CHUNK_BYTES + 1_000_000);

async function contentOf(picked) {
    const source = pickedFiles.sourceOf(picked);
    const { sizeBytes } = await source.stat();
    return Buffer.from(sizeBytes === 0 ? [] : await source.read(0, sizeBytes));
}

async function pickQuirky(quirk, freeBytes: number) {
    phoneDisk.freeBytes = freeBytes;
    phoneDisk.quirks.set(offerDocuments({ 'notes.txt': 'hello' })[0], quirk);
    return (await pickDocuments())[0];
}

const staged = (count: number) =>
    waitFor(() => expect(phoneDisk.appFiles().filter((name) => /uploads\/[\w-]+$/.test(name))).toHaveLength(count));

beforeEach(async () => {
    jest.clearAllMocks();
    phoneDisk.freeBytes = 50e9;
    await wipeTransfers();
});

describe('picks', () => {
    test('a document is read by ranges, outlives a restart, and is never removed', async () => {
        const [original] = offerDocuments({ 'R&D #2 + notes;v1.pdf': 'abcdefghij' });
        const [picked] = await pickDocuments();
        expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
        expect(picked).toMatchObject({ name: 'R&D #2 + notes;v1.pdf', sizeBytes: 10 });
        const source = pickedFiles.sourceOf(picked);
        const before = await source.stat();
        expect(Buffer.from(await source.read(3, 4)).toString()).toBe('defg');

        await staged(1);
        phoneDisk.grantedUris.clear();
        expect(await source.stat()).toEqual(before);
        expect(Buffer.from(await source.read(8, 2)).toString()).toBe('ij');
        expect(phoneDisk.openHandles).toBe(0);

        await wipeTransfers();
        expect(phoneDisk.appFiles()).toEqual([]);
        expect(fs.readFileSync(original, 'utf8')).toBe('abcdefghij');
        await expect(source.read(0, 1)).rejects.toThrow('Choose it again');
    });

    test('a full phone makes no copy, and still reads the pick', async () => {
        phoneDisk.freeBytes = 0;
        offerDocuments({ 'notes.txt': 'hello' });
        const [picked] = await pickDocuments();
        expect((await contentOf(picked)).toString()).toBe('hello');
        phoneDisk.grantedUris.clear();
        expect(pickedFiles.isReadable(picked)).toBe(isIos);
    });

    test.each([
        ['sizeless', 50e9],
        ['stream', 50e9],
        ['sizeless', 0],
        ['closesOnce', 0],
    ])('a document from a %s provider is read whole, with %d bytes free', async (quirk, freeBytes) => {
        expect((await contentOf(await pickQuirky(quirk, freeBytes))).toString()).toBe('hello');
    });

    test('a stream that cannot be copied is refused, and never taken for an empty file', async () => {
        const outcome = await contentOf(await pickQuirky('stream', 0)).catch((error) => error.message);
        expect(outcome.toString()).toMatch(isIos ? 'hello' : 'Choose it again');
    });

    test('photos keep their bytes, and one with no name or size is named and measured', async () => {
        const contents = [randomBytes(300), randomBytes(300), randomBytes(70)];
        offerPhotos([
            { content: contents[0], extension: '.heic', fileName: 'IMG_0042.jpg' },
            { content: contents[1], extension: '.heic', fileName: 'IMG_0042.jpg' },
            { content: contents[2], extension: '.heic' },
        ]);
        const picks = await pickPhotos();
        expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
            expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
        );
        expect(picks).toMatchObject([
            { name: 'IMG_0042.jpg', sizeBytes: 300 },
            { name: 'IMG_0042.jpg', sizeBytes: 300 },
            { name: expect.stringMatching(/^Photo [\d-]+ [\d.]+\.heic$/), sizeBytes: 70 },
        ]);
        expect(await Promise.all(picks.map(contentOf))).toEqual(contents);
    });

    test('the document picker opens when photos are denied', async () => {
        jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });
        offerDocuments({ 'site 🚧.jpg': 'photo' });
        expect(await pickPhotos()).toMatchObject([{ name: 'site 🚧.jpg' }]);
        expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
    });
});

describe('on iOS alone, nothing opens or closes under a window that is still leaving', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => {
        act(() => jest.runOnlyPendingTimers());
        jest.useRealTimers();
    });

    test('the photo picker answers once it has gone', async () => {
        const answered = jest.fn();
        void pickPhotos().then(answered);
        await jest.advanceTimersByTimeAsync(500);
        expect(answered).toHaveBeenCalledTimes(isIos ? 0 : 1);
        await jest.advanceTimersByTimeAsync(500);
        expect(answered).toHaveBeenCalledWith([]);
    });

    test('a sheet that takes the place of another waits for it', () => {
        const sheet = (title: string) => <Sheet key={title} title={title} onClose={jest.fn()} />;
        render(sheet('First'), { wrapper: View });
        expect(screen.getByText('First')).toBeOnTheScreen();
        screen.rerender(sheet('Second'));
        expect(screen.queryAllByText('Second')).toHaveLength(isIos ? 0 : 1);
        act(() => jest.advanceTimersByTime(500));
        expect(screen.getByText('Second')).toBeOnTheScreen();
        screen.unmount();
    });
});

describe('saved files', () => {
    const file = { id: randomUUID(), name: '15%off: plan? [final].txt' };
    const content = { sizeBytes: TWO_CHUNKS.length, storageRef: randomUUID() };

    async function stopPartWay() {
        const sink = downloadedFiles.sinkFor(file);
        await sink.open(content);
        await sink.write(TWO_CHUNKS.subarray(0, CHUNK_BYTES + 5), 0);
        await sink.abandon(true);
    }

    test('a download goes on from its last whole chunk, and can be opened only once it is whole', async () => {
        await stopPartWay();
        await expect(downloadedFiles.handOver.open(file)).rejects.toThrow('no longer on this device');

        const sink = downloadedFiles.sinkFor(file);
        expect(await sink.open(content)).toBe(CHUNK_BYTES);
        await sink.write(TWO_CHUNKS.subarray(CHUNK_BYTES), CHUNK_BYTES);
        await sink.finish();
        jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
        await downloadedFiles.handOver.open(file);
        expect(startActivityAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
        expect(lastShared().name).toBe('15%off_ plan_ [final].txt');
        expect(lastShared().content.equals(TWO_CHUNKS)).toBe(true);
    });

    test('replaced content starts again, a refusal leaves no file, and a full phone says so', async () => {
        await stopPartWay();
        expect(await downloadedFiles.sinkFor(file).open({ ...content, storageRef: randomUUID() })).toBe(0);
        await downloadedFiles.sinkFor(file).abandon(false);
        expect(phoneDisk.appFiles()).toEqual([]);

        phoneDisk.freeBytes = 2_000_000;
        await expect(downloadedFiles.sinkFor(file).open(content)).rejects.toThrow('on this device: 2 MB free');
    });

    test('a generated file is shared whole', async () => {
        await saveGeneratedFile('logins.csv', 'text/csv', [Buffer.from('a,b\n'), Buffer.from('1,2\n')]);
        expect(lastShared()).toEqual({ name: 'logins.csv', content: Buffer.from('a,b\n1,2\n') });
    });
});

test('a notification is shown only to someone who has left the app and allows it', async () => {
    const { currentState } = AppState;
    for (const [state, granted] of [
        ['active', true],
        ['background', false],
        ['background', true],
    ]) {
        AppState.currentState = state;
        jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted });
        await notifyIfAway(`${state}, ${granted ? 'allowed' : 'denied'}`);
    }
    AppState.currentState = currentState;
    const shown = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls;
    expect(shown.map(([{ content }]) => content.title)).toEqual(['background, allowed']);
});

test('an upload, a copy and a download survive restarts with notifications denied, and a lock wipes the copies', async () => {
    const { stack, company } = await newCompany();
    const { gateChunks } = await globalThis.outside.support('chunkGate');
    const ann = await company.addUser('ann');
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true });
    const services = await openAppAs(ann);

    async function restartPartWay(gate) {
        await press(/^Transfers: /);
        await screen.findByText(/8\.3 MB of 9\.3 MB/);
        expect(BackgroundService.isRunning()).toBe(true);
        screen.unmount();
        phoneDisk.grantedUris.clear();
        gate.open();
        render(<App services={services} />);
        await screen.findByRole('button', { name: 'Transfers: All finished' });
        expect(gate.passed()).toEqual([1]);
    }

    const uploadGate = gateChunks(stack);
    const [original] = offerDocuments({ 'Survey.mov': TWO_CHUNKS });
    await press('Upload');
    await press(/Files/);
    await staged(1);
    await restartPartWay(uploadGate);
    expect(phoneDisk.appFiles()).toEqual([]);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();

    const copyGate = gateChunks(stack);
    for (const step of ['Actions for Survey.mov', /^Copy/, /^My Box/]) await press(step);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Copy here' })).toBeEnabled());
    await press('Copy here');
    await press(/^Keep both/);
    await restartPartWay(copyGate);
    const files = (await stack.db.files.where('rootId', '==', ann.myBoxId).get()).docs.map((file) => file.data());
    expect(files.map(({ name }) => name).sort()).toEqual(['Survey (2).mov', 'Survey.mov']);
    expect(files[0].checksum).toBe(files[1].checksum);

    const downloadGate = gateChunks(stack);
    await press('Actions for Survey.mov');
    await press(/Download/);
    await restartPartWay(downloadGate);
    await press(/^Transfers: /);
    await press('Share Survey.mov');
    await waitFor(() => expect(lastShared().content.equals(TWO_CHUNKS)).toBe(true));

    const log = await stack.db.transferEvents.where('userId', '==', ann.id).get();
    expect(log.docs.map((row) => `${row.data().direction} on ${row.data().deviceType}`).sort()).toEqual(
        ['download', 'download', 'upload', 'upload'].map((direction) => `${direction} on ${Platform.OS}`),
    );
    expect([...new Set(phoneDisk.tasks)]).toEqual(isIos ? ['PUT background', 'GET background'] : []);
    expect(phoneDisk.largestReadBytes).toBeLessThan(TWO_CHUNKS.length);
    expect(jest.mocked(BackgroundService.start).mock.lastCall[1].foregroundServiceType).toEqual(['dataSync']);

    await company.admin.call('lockUser', { userId: ann.id });
    await screen.findByText('Account locked by administrator');
    await waitFor(() => expect(BackgroundService.isRunning()).toBe(false));
    expect(phoneDisk.appFiles()).toEqual([]);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(`transfers/${ann.id}`))).toEqual([]);
    expect(fs.readFileSync(original).equals(TWO_CHUNKS)).toBe(true);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
