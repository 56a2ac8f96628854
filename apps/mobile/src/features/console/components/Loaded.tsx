import type { ReactElement } from 'react';

import type { LiveDocument } from '../../../app/state/liveData';
import { Awaiting, EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';

interface LoadedProps<Item> {
    title: string;
    source: LiveDocument<Item>;
    render: (item: Item) => ReactElement;
}

/** The screen of one stored item, or what stands in for it while it loads, fails or is gone. */
export function Loaded<Item>({ title, source, render }: LoadedProps<Item>): ReactElement {
    const { document, error, retry } = source;
    if (document) return render(document);
    return (
        <Page icon="shield-crown-outline" overline="Console" title={title}>
            {document === null ? (
                <EmptyState
                    icon="help-circle-outline"
                    tone="neutral"
                    message={`This ${title.toLowerCase()} no longer exists`}
                />
            ) : (
                <Awaiting error={error} retry={retry} />
            )}
        </Page>
    );
}
