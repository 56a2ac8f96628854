import type { ReactElement } from 'react';

import { Select } from '../../../components/Select';

interface LabelFilterProps<Value extends string> {
    label: string;
    /** The choice that filters nothing. */
    all: string;
    labels: Record<Value, string>;
    value: NoInfer<Value> | undefined;
    onChange: (value: Value | undefined) => void;
}

export function LabelFilter<Value extends string>({ all, labels, ...select }: LabelFilterProps<Value>): ReactElement {
    const choices = (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
    return <Select<Value | undefined> {...select} chip choices={[{ value: undefined, label: all }, ...choices]} />;
}
