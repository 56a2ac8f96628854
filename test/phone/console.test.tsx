import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fill, newCompany, openAppAs, press } from './support/app';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

async function pickDay(label: string, day: Date) {
    jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) => onValueChange(undefined, day));
    await press(`${label}: no date`);
    if (Platform.OS === 'ios') fireEvent(await screen.findByTestId('stowgate.date.calendar'), 'valueChange', {}, day);
}

test('an admin adds a guest with a last day, then locks an employee', async () => {
    const { company } = await newCompany();
    const ann = await company.addUser('ann');
    await openAppAs(company.admin);
    await press('Console', 'tab');
    await press(/^Users/);

    await press('New user');
    await fill('User ID', 'ann');
    await fill('Name', 'Gil Guest');
    await fill('E-mail', 'gil@partner.example');
    await fill('Initial password', 'Temporary-77');
    await press('Guest', 'radio');
    await pickDay('Last day of access', new Date(2099, 2, 31));
    await press('Create user');
    expect(await screen.findByText('That user ID is already in use')).toBeOnTheScreen();
    await fill('User ID', 'gil');
    await press('Create user');
    await press(/^Gil Guest/);
    expect(await screen.findByText('31 Mar 2099, 23:59')).toBeOnTheScreen();

    await press('Back');
    await press(/^Ann/);
    await press('Emergency Lock');
    await press('Lock');
    expect(await screen.findByText('Account locked')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect((await ann.stored()).status).toBe('locked');
});
