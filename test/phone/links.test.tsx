import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { fill, newCompany, openAppAs, press } from './support/app';

const { outside } = globalThis;

test('a link is made once although its reply is lost, then copied and shared', async () => {
    const { stack, company } = await newCompany();
    const ann = await company.addUser('ann');
    await (await outside.support('files')).upload(ann, ann.myBoxId, 'Offer.txt', 'Our best offer');
    const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openAppAs(ann);
    await press('Actions for Offer.txt');
    await press(/Create Link/);

    await fill('Password (optional)', ' secret ');
    await fill('Expiry in days', '31');
    await press('Create Link');
    expect(await screen.findByText('Enter a whole number from 1 to 30')).toBeOnTheScreen();

    const mishaps = [{ kind: 'dropReply' }];
    stack.front.mishapFor = ({ url }) => (url.endsWith('/createLink') ? mishaps.shift() : undefined);
    await fill('Expiry in days', '30');
    await press('Create Link');
    expect(await screen.findByText("Can't reach server, retry")).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Create Link' })).toBeEnabled());
    await press('Create Link');

    await press('Copy');
    await screen.findByText('Link copied');
    const url = await getStringAsync();
    expect(screen.getByText(url)).toBeOnTheScreen();
    await press('Share');
    expect(shareSheet.mock.calls[0][0]).toMatchObject(Platform.OS === 'ios' ? { url } : { message: url });

    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    expect(await (await fetch(url, { method: 'POST', headers, body: 'password=+secret+' })).text()).toBe(
        'Our best offer',
    );
    expect((await stack.db.shareLinks.where('createdBy', '==', ann.id).get()).size).toBe(1);
});

test('the Links tab follows a link as it is made, delivered and revoked', async () => {
    const { stack, company } = await newCompany();
    const ann = await company.addUser('ann');
    await openAppAs(ann);
    await press('Links', 'tab');
    expect(await screen.findByText("You haven't shared any links")).toBeOnTheScreen();

    const { share, bodyOf } = await outside.support('links');
    const link = await share(stack, ann, { name: 'Plan.pdf', maxDownloads: 2 });
    expect(await screen.findByText('Active')).toBeOnTheScreen();
    await bodyOf(fetch(await link.grant()));
    await bodyOf(fetch(await link.grant(), { headers: { range: 'bytes=0-99' } }));
    expect(await screen.findByText('Exhausted')).toBeOnTheScreen();

    await press(/2 of 2 downloads/);
    expect(await screen.findByText('Stopped at 10%')).toBeOnTheScreen();
    expect(screen.getByText('Delivered')).toBeOnTheScreen();
    await press('Revoke Plan.pdf');
    fireEvent.press(await screen.findByLabelText('Revoke'));
    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
