import { countOf, formatDate, NETWORK_PREVIEW_DAYS, type CallOutput } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnswer } from '../../../app/state/useAnswer';
import { Awaiting } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LocationCredit } from '../../../components/LocationCredit';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { ShortList } from './ShortList';

/** Whom enforcement would refuse, starting with the admin who is looking. */
export function NetworkPreview({ withoutSiteId }: { withoutSiteId?: string }): ReactElement {
    const { answer, ...asking } = useAnswer('previewNetworkPolicy', { withoutSiteId });
    if (!answer) return <Awaiting {...asking} />;
    const { address, siteName, refused } = answer;
    return (
        <>
            <Notice
                tone={siteName ? 'success' : 'warning'}
                message={
                    siteName
                        ? `Your address is ${address}, in ${siteName}.`
                        : `Your address is ${address}, and would be in no site. Add it to one first, or you would be shut out.`
                }
            />
            <View>
                <Words size="label" bold>
                    {verdictOf(answer)}
                </Words>
                <ShortList
                    source={{ ...asking, rows: refused.map((person) => ({ ...person, id: person.userId })) }}
                    empty="None of them came from outside your sites."
                    renderRow={({ userName, ip, location, at, count }) => (
                        <ListRow
                            title={userName}
                            detail={`${ip} · ${location} · ${formatDate(at)}`}
                            badge={<Pill tone="warning" label={countOf(count, 'time')} />}
                        />
                    )}
                />
                {refused.length > 0 && <LocationCredit />}
            </View>
        </>
    );
}

function verdictOf({ refused, signInCount, complete }: CallOutput<'previewNetworkPolicy'>): string {
    const who = refused.length === 0 ? 'Nobody' : countOf(refused.length, 'person', 'people');
    const signIns = countOf(signInCount, 'sign-in');
    const basis = complete ? `${signIns} in the last ${NETWORK_PREVIEW_DAYS} days` : `the latest ${signIns}`;
    return `${who} would be refused, going by ${basis}`;
}
