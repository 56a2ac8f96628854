import { useState, type ReactElement } from 'react';

import { colors } from '../styles/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import type { Choice } from './Segmented';
import { Sheet } from './Sheet';
import { Words } from './Words';

const SEARCH_FROM_CHOICES = 10;
const MAX_SHOWN_CHOICES = 50;

interface ChoiceSheetProps<Value> {
    label: string;
    choices: readonly Choice<Value>[];
    value?: Value;
    onChange: (value: Value) => void;
    onClose: () => void;
}

export function ChoiceSheet<Value>({
    label,
    choices,
    value,
    onChange,
    onClose,
}: ChoiceSheetProps<Value>): ReactElement {
    const [search, setSearch] = useState('');
    const wanted = search.trim().toLowerCase();
    const matches = choices.filter((choice) => `${choice.label} ${choice.detail ?? ''}`.toLowerCase().includes(wanted));
    return (
        <Sheet title={label} onClose={onClose}>
            {choices.length >= SEARCH_FROM_CHOICES && (
                <SearchField label="Search" value={search} onChange={setSearch} />
            )}
            {matches.slice(0, MAX_SHOWN_CHOICES).map((choice, index) => (
                <ListRow
                    key={index}
                    title={choice.label}
                    detail={choice.detail}
                    status={choice.value === value && <Icon name="check" color={colors.brandBright} />}
                    onPress={() => {
                        onClose();
                        onChange(choice.value);
                    }}
                />
            ))}
            {(matches.length === 0 || matches.length > MAX_SHOWN_CHOICES) && (
                <Words size="label" color="secondary" centered>
                    {matches.length === 0 ? 'Nothing to choose from' : 'Search to see the rest'}
                </Words>
            )}
        </Sheet>
    );
}
