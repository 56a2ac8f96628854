import { screen } from '@testing-library/react-native';

import { newCompany, openAppAs, press } from './support/app';

test('an admin signs in to an empty My Box, and opens the Console', async () => {
    const { company } = await newCompany();
    await openAppAs(company.admin);
    expect(await screen.findByText('No files yet — upload your first file')).toBeOnTheScreen();

    await press('Console', 'tab');
    expect(await screen.findByRole('heading', { name: 'Console' })).toBeOnTheScreen();
});
