import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { newCompany, openAppAs, press } from './support/app';

test('an admin signs in to an empty My Box, and opens the Console', async () => {
    const { company } = await newCompany();
    await openAppAs(company.admin);
    expect(await screen.findByText('No files yet — upload your first file')).toBeOnTheScreen();

    await press('Links', 'tab');
    expect(await screen.findByText(/you need a group with link creation on/)).toBeOnTheScreen();

    await press('Console', 'tab');
    expect(await screen.findByRole('heading', { name: 'Console' })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Console');

    expect(screen.getByText('Transfer History')).toHaveProp('numberOfLines', 1);
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
    expect(screen.getByText('Transfer History')).not.toHaveProp('numberOfLines');
});
