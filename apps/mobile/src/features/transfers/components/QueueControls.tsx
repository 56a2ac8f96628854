import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import type { QueueSummary } from '../domain/summary';
import type { QueueActions } from '../hooks/useTransfersPage';

export function QueueControls({ summary, actions }: { summary: QueueSummary; actions: QueueActions }): ReactElement {
    const { active, paused, stuck, finished } = summary;
    const several = active + paused + stuck > 1;
    const controls = [
        several && active > 0 && { label: 'Pause all', onPress: actions.pauseAll },
        several && active === 0 && { label: paused > 0 ? 'Resume all' : 'Retry all', onPress: actions.resumeAll },
        several && { label: 'Cancel all', onPress: actions.cancelAll },
        finished > 0 && { label: 'Clear finished', onPress: actions.clearFinished },
    ];
    return (
        <Row wrap>
            {controls.map((control) => control && <Button key={control.label} {...control} kind="secondary" compact />)}
        </Row>
    );
}
