import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../styles/tokens';
import { Awaiting } from './EmptyState';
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
    /** For a list too long to hand in. `choices` is then what the caller has found for the search. */
    finder?: { onSearch: (search: string) => void; hasMore: boolean; awaited?: ComponentProps<typeof Awaiting> };
}

export function ChoiceSheet<Value>({
    label,
    choices,
    value,
    onChange,
    onClose,
    finder,
}: ChoiceSheetProps<Value>): ReactElement {
    const [search, setSearch] = useState('');
    const wanted = search.trim().toLowerCase();
    const matches = finder
        ? choices
        : choices.filter((choice) => `${choice.label} ${choice.detail ?? ''}`.toLowerCase().includes(wanted));
    const hasMore = finder?.hasMore || matches.length > MAX_SHOWN_CHOICES;

    function type(text: string): void {
        setSearch(text);
        finder?.onSearch(text);
    }

    return (
        <Sheet title={label} onClose={onClose}>
            {(finder || choices.length >= SEARCH_FROM_CHOICES) && (
                <SearchField label="Search" value={search} onChange={type} />
            )}
            {matches.slice(0, MAX_SHOWN_CHOICES).map((choice, index) => (
                <ListRow
                    key={index}
                    title={choice.label}
                    detail={choice.detail}
                    status={
                        choice.value === value && (
                            <View role="img" aria-label="Chosen">
                                <Icon name="check" color={colors.brandBright} />
                            </View>
                        )
                    }
                    onPress={() => {
                        onClose();
                        onChange(choice.value);
                    }}
                />
            ))}
            {finder?.awaited && <Awaiting {...finder.awaited} />}
            {!finder?.awaited && (matches.length === 0 || hasMore) && (
                <Words size="label" color="secondary" centered>
                    {matches.length === 0 ? 'Nothing to choose from' : 'Search to see the rest'}
                </Words>
            )}
        </Sheet>
    );
}
