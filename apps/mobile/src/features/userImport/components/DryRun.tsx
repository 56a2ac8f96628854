import { countOf, type PlannedRow } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill, type PillProps } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import type { ImportControls } from '../hooks/useUserImport';
import type { UserImport } from '../state/importState';

/** In the order of the list: what needs attention comes first. */
const OUTCOMES: Record<PlannedRow['outcome'], PillProps> = {
    fault: { label: 'Problem', tone: 'danger' },
    update: { label: 'Update', tone: 'warning' },
    create: { label: 'New', tone: 'success' },
    unchanged: { label: 'No change', tone: 'neutral' },
};

export function DryRun({ current, choose, carryOut, failure }: ImportControls & { current: UserImport }): ReactElement {
    const { plan, work } = current;
    const online = useOnline();
    const kinds = Object.entries(OUTCOMES).map(([outcome, pill]) => ({
        pill,
        rows: plan.rows.filter((row) => row.outcome === outcome),
    }));
    const listed = kinds.flatMap(({ rows }) => rows).map((row) => ({ ...row, id: `${row.line}` }));
    const warnings = [
        plan.rows.some(({ outcome }) => outcome === 'fault') && 'Rows with a problem are left out.',
        plan.ignoredColumns.length > 0 && `Columns not used: ${plan.ignoredColumns.join(', ')}.`,
    ];
    return (
        <>
            <Row wrap>
                <Button
                    label={work.length > 0 ? `Import ${countOf(work.length, 'row')}` : 'Nothing to import'}
                    compact
                    disabled={work.length === 0 || !online}
                    onPress={carryOut.run}
                />
                <Button
                    label="Another file"
                    kind="secondary"
                    compact
                    busy={choose.busy}
                    disabled={!online}
                    onPress={choose.run}
                />
            </Row>
            <Row wrap>
                {kinds.map(
                    ({ pill, rows }) =>
                        rows.length > 0 && <Pill key={pill.label} {...pill} label={`${pill.label}: ${rows.length}`} />,
                )}
            </Row>
            <Notice tone="danger" message={failure} />
            <DataList
                source={{ rows: listed }}
                header={<Notice tone="warning" message={warnings.filter(Boolean).join(' ')} />}
                renderRow={({ line, label, outcome, notes }) => (
                    <ListRow title={label} status={<Pill {...OUTCOMES[outcome]} />}>
                        <Words size="caption" color={outcome === 'fault' ? 'danger' : 'secondary'}>
                            {[`Row ${line}`, ...notes].join(' · ')}
                        </Words>
                    </ListRow>
                )}
            />
        </>
    );
}
