import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Row } from '../../../components/Row';
import { daysOf, lastDays, spanLabel, spanOf, type DayRange, type Span } from '../domain/dayRange';

interface DateFilterProps {
    span: Span;
    onChange: (span: Span) => void;
}

export function DateFilter({ span, onChange }: DateFilterProps): ReactElement {
    const [days, setDays] = useState<DayRange | null>(null);
    const isBackwards = days !== null && days.last !== '' && days.first > days.last;

    function apply(chosen: DayRange): void {
        setDays(null);
        onChange(spanOf(chosen));
    }

    const preset = (label: string, range: () => DayRange): ReactElement => (
        <Button label={label} kind="secondary" compact grow onPress={() => apply(range())} />
    );
    return (
        <>
            <Chip
                label="Dates"
                value={spanLabel(span)}
                isSet={Boolean(span.from ?? span.until)}
                onPress={() => setDays(daysOf(span))}
            />
            {days && (
                <Dialog
                    icon="calendar-range-outline"
                    title="Date range"
                    onClose={() => setDays(null)}
                    action={{ label: 'Apply', disabled: isBackwards, onPress: () => apply(days) }}
                >
                    <Row wrap>
                        {preset('Today', () => lastDays(1, new Date()))}
                        {preset('7 days', () => lastDays(7, new Date()))}
                        {preset('Any date', () => ({ first: '', last: '' }))}
                    </Row>
                    <DateField label="First day" value={days.first} onChange={(first) => setDays({ ...days, first })} />
                    <DateField
                        label="Last day"
                        value={days.last}
                        error={isBackwards ? 'The last day is before the first' : undefined}
                        onChange={(last) => setDays({ ...days, last })}
                    />
                </Dialog>
            )}
        </>
    );
}
