import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@stowgate/shared';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../styles/tokens';
import { IconButton } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame, FieldOpener } from './FieldFrame';
import { Icon } from './Icon';
import { Words } from './Words';

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
    const [expanded, setExpanded] = useState(false);
    const day = value ? parseISO(value) : new Date();
    const choose = (chosen: Date): void => onChange(formatISO(chosen, { representation: 'date' }));

    function open(): void {
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open({ mode: 'date', value: day, onValueChange: (_event, chosen) => choose(chosen) });
            return;
        }
        // iOS's calendar opens with a day already marked, and tells of no change if that day is tapped.
        if (!value) choose(day);
        setExpanded(!expanded || !value);
    }

    return (
        <>
            <FieldFrame {...frame} focused={expanded}>
                <FieldOpener aria-label={`${frame.label}: ${value ? formatDate(day) : 'no date'}`} onPress={open}>
                    <Icon name="calendar-blank-outline" size={20} />
                    <Words color={value ? 'text' : 'faint'}>{value ? formatDate(day) : 'Choose a date'}</Words>
                </FieldOpener>
                {value !== '' && (
                    <IconButton label={`Clear ${frame.label}`} icon="close" onPress={() => onChange('')} />
                )}
            </FieldFrame>
            {expanded && value !== '' && (
                <DateTimePicker
                    testID="stowgate.date.calendar"
                    mode="date"
                    display="inline"
                    themeVariant="dark"
                    accentColor={colors.brand}
                    value={day}
                    onValueChange={(_event, chosen) => choose(chosen)}
                />
            )}
        </>
    );
}
