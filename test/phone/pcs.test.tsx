import { screen, waitFor } from '@testing-library/react-native';

import { goBack, newCompany, openAppAs, press, pullToRefresh } from './support/app';
import { lastShared } from './support/native/files';

const agents = () => globalThis.outside.support('agent');

afterEach(async () => (await agents()).stopAgents());

test('a phone browses its PC with a pull and with Back, fetches a file, and sees the PC go offline', async () => {
    const { PC_NAME, signedInPc } = await agents();
    const { stack, company } = await newCompany();
    const pc = await signedInPc(stack, company.admin);
    await pc.write({ 'Work/plan.txt': 'the plan' });
    const serving = await pc.serve('Work');

    await openAppAs(company.admin);
    await press('PCs', 'tab');
    await press(PC_NAME);
    await press('Work');
    await screen.findByText('plan.txt');
    await pc.write({ 'Work/Drawings/roof.dwg': '' });
    await pullToRefresh();
    await press(/^Drawings/);
    await screen.findByText('roof.dwg');
    await goBack();
    await press('Download plan.txt');
    await press('Transfers: All finished');
    await press('Share plan.txt');
    await waitFor(() => expect(String(lastShared().content)).toBe('the plan'));

    await serving.stop('SIGTERM');
    expect(await screen.findByText(/^PC is offline since/, { includeHiddenElements: true })).toBeOnTheScreen();
});
