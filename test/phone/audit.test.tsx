import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { newCompany, openAppAs, press } from './support/app';
import { lastShared, offerDocuments } from './support/native/files';

async function pickLastDay(day: Date) {
    jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) => onValueChange({}, day));
    await press('Last day: no date');
    if (Platform.OS === 'ios') fireEvent(screen.getByTestId('stowgate.date.calendar'), 'valueChange', {}, day);
}

test("a figure opens its rows, which are exported, and narrowed with the phone's date picker", async () => {
    const { company } = await newCompany();
    await openAppAs(company.admin);
    await press('Console', 'tab');
    await press(/^Dashboard/);
    const device = Platform.OS === 'ios' ? 'iOS' : 'Android';
    await press(`${device}: 1`);
    expect(await screen.findAllByText('Success')).toHaveLength(1);

    await press('Export CSV');
    await screen.findByText('Exported 1 row');
    expect(lastShared().name).toMatch(/^Login History .*\.csv$/);
    expect(String(lastShared().content)).toMatch(new RegExp(`"Success","Ada Admin","admin",".*","${device}"`));

    await press(/^Dates: /);
    await press('Clear First day');
    await pickLastDay(new Date(2020, 2, 31));
    await press('Apply');
    expect(await screen.findByText('Until 31 Mar 2020')).toBeOnTheScreen();
    expect(await screen.findByText('No records in this period')).toBeOnTheScreen();
});

test('users are imported from a picked file', async () => {
    const { company } = await newCompany();
    await openAppAs(company.admin);
    await press('Console', 'tab');
    await press(/^Users/);
    await press(/^Import/);
    offerDocuments({ 'staff.csv': 'User ID;Name;E-mail\njm;Jörg Müller;jm@acme.example\n' });
    await press('Choose file');
    await press('Import 1 row');
    expect(await screen.findByText('Imported 1 of 1 row')).toBeOnTheScreen();
    expect(await screen.findByText('Jörg Müller (jm)')).toBeOnTheScreen();
});
