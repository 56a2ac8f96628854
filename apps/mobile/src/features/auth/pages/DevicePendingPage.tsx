import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { DEVICE_STATE_PILLS } from '../components/deviceLook';
import { StepPage } from '../components/StepPage';
import { useDevicePendingPage } from '../hooks/useDevicePendingPage';
import type { StepProps } from '../hooks/useSignInFlow';

const EXPLANATIONS = {
    pending: {
        icon: 'timer-sand',
        subtitle: 'An administrator must approve this device. You will be signed in as soon as they do.',
    },
    rejected: {
        icon: 'cancel',
        subtitle: 'An administrator turned this device down. Ask them if you think that was a mistake.',
    },
} as const;

export function DevicePendingPage(step: StepProps<'device'>): ReactElement {
    const { retry, checkedAt, failure } = useDevicePendingPage(step);
    const { deviceName, deviceState } = step.state;
    const pill = DEVICE_STATE_PILLS[deviceState];
    return (
        <StepPage flow={step.flow} title="Device Pending" tone={pill.tone} {...EXPLANATIONS[deviceState]}>
            <Section flush>
                <ListRow
                    title={deviceName}
                    detail={`Checked at ${format(checkedAt, 'HH:mm:ss')}`}
                    status={<Pill {...pill} />}
                />
            </Section>
            <Notice tone="danger" message={failure} />
            <Button label="Retry" icon="refresh" onPress={retry.run} busy={retry.busy} />
        </StepPage>
    );
}
