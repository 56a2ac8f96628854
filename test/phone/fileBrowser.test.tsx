import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fill, goBack, newCompany, openAppAs, press } from './support/app';
import { offerDocuments, offerPhotos } from './support/native/files';
import { phoneDisk } from './support/native/fileSystem';
import { postedToWebView } from './support/native/preview';

const previewsKept = () => phoneDisk.appFiles().filter((name) => name.includes('previews'));

async function uploadFrom(source: 'Files' | 'Camera roll') {
    await press('Upload');
    await press(source);
}

test('files come from both pickers, a clash asks, and a selection is moved into a new folder', async () => {
    const { company } = await newCompany();
    await openAppAs(await company.addUser('ann'));
    await screen.findByText('No files yet — upload your first file');

    offerDocuments({ 'notes.txt': 'first' });
    await uploadFrom('Files');
    await screen.findByText('notes.txt');
    offerPhotos(
        [10, 20].map((size) => ({ content: randomBytes(size), extension: '.heic', fileName: 'IMG_0042.HEIC' })),
    );
    await uploadFrom('Camera roll');
    await screen.findByText('IMG_0042 (2).HEIC');
    offerDocuments({ 'notes.txt': 'the second' });
    await uploadFrom('Files');
    await press(/^Replace/);
    await screen.findByText('40 B of 10 GB used');

    await press('New Folder');
    await fill('Name', 'Site');
    await press('Create');
    await screen.findByText('Site');
    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());

    fireEvent(screen.getByText('notes.txt'), 'longPress');
    await screen.findByText('1 selected');
    await goBack('Stop selecting');
    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();

    fireEvent(screen.getByText('IMG_0042.HEIC'), 'longPress');
    await press(/IMG_0042 \(2\)/, 'checkbox');
    await press('Move');
    await press('Site');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Move here' })).toBeEnabled());
    await press('Move here');
    await screen.findByText('2 items moved to Site');
    await waitFor(() => expect(screen.queryByText('IMG_0042.HEIC')).not.toBeOnTheScreen());
    await press(/^Site/);
    expect(await screen.findByText('IMG_0042 (2).HEIC')).toBeOnTheScreen();
});

test('previews are shown from a private copy, which leaving and a lock both remove', async () => {
    const { company } = await newCompany();
    const ann = await company.addUser('ann');
    const [photo, pdf] = [randomBytes(1_000), randomBytes(5_000)];
    await openAppAs(ann);
    offerDocuments({ 'photo.jpg': photo, 'handbook.pdf': pdf });
    await uploadFrom('Files');

    await press(/^photo\.jpg/);
    const { source } = (await screen.findByLabelText('Preview of photo.jpg')).props;
    expect(fs.readFileSync(phoneDisk.pathOf(source.uri)).equals(photo)).toBe(true);
    await press('Download');
    await screen.findByRole('button', { name: 'Share photo.jpg' });
    await press('Back');
    await waitFor(() => expect(previewsKept()).toEqual([]));

    await press(/^handbook\.pdf/);
    const webView = await screen.findByLabelText('Preview of handbook.pdf');
    const mayLoad = (url: string) => webView.props.onShouldStartLoadWithRequest({ url });
    expect(webView.props.source.html).toContain('PDF preview');
    expect([webView.props.source.baseUrl, 'https://elsewhere.example/'].map(mayLoad)).toEqual([true, false]);

    const viewerSays = (message) => fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });
    for (const offset of [0, 4_000]) viewerSays({ type: 'wants', offset, length: 4_000 });
    await waitFor(() => expect(postedToWebView()).toHaveLength(2));
    expect(Buffer.concat(postedToWebView().map(({ base64 }) => Buffer.from(base64, 'base64'))).equals(pdf)).toBe(true);
    viewerSays({ type: 'shows', page: 3, pageCount: 12 });
    expect(screen.getByText('Page 3 of 12')).toBeOnTheScreen();

    // As if the app had once been killed with a preview open.
    fs.writeFileSync(`${phoneDisk.root}/cache/stowgate/previews/left-behind.pdf`, pdf);
    expect(previewsKept()).toHaveLength(2);
    await company.admin.call('lockUser', { userId: ann.id });
    await screen.findByText('Account locked by administrator');
    await waitFor(() => expect(previewsKept()).toEqual([]));
});

test("a tablet's table selects and opens a row, and reads all of it out", async () => {
    const { company } = await newCompany();
    const ann = await company.addUser('ann');
    await (await globalThis.outside.support('files')).upload(ann, ann.myBoxId, 'notes.txt', 'first');
    Dimensions.set({ window: { ...Dimensions.get('window'), width: 1180, height: 820 } });
    await openAppAs(ann);

    await press('Select notes.txt', 'checkbox');
    await screen.findByText('1 selected');
    await press('Stop selecting');
    fireEvent.press(screen.getByHintText(/^notes\.txt\. 5 B · .+ · Ann$/));
    await screen.findByRole('heading', { name: 'notes.txt' });
});
