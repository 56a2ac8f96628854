import { screen, waitFor } from '@testing-library/react-native';

import { newCompany, openAppAs, press } from './support/app';
import { lastShared } from './support/native/files';

const agents = () => globalThis.outside.support('agent');

afterEach(async () => (await agents()).stopAgents());

test('a phone fetches a file from its PC, and sees the PC go offline', async () => {
    const { PC_NAME, signedInPc } = await agents();
    const { stack, company } = await newCompany();
    const pc = await signedInPc(stack, company.admin);
    await pc.write({ 'Work/plan.txt': 'the plan' });
    const serving = await pc.serve('Work');

    await openAppAs(company.admin);
    await press('PCs', 'tab');
    await press(PC_NAME);
    await press('Work');
    await press('Download plan.txt');
    await press('Transfers: All finished');
    await press('Share plan.txt');
    await waitFor(() => expect(String(lastShared().content)).toBe('the plan'));

    await serving.stop('SIGTERM');
    expect(await screen.findByText(/^PC is offline since/, { includeHiddenElements: true })).toBeOnTheScreen();
});
