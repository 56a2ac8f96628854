import { proofSchema, type Proof } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Dialog } from '../../../components/Dialog';
import { FormText } from '../../../components/FormFields';
import { useClosing } from '../../../components/useClosing';
import { enterMovesTo, enterSubmits } from '../../auth/components/enterKey';
import { CodeField } from './CodeField';

const CHANGES = {
    setUp: { title: 'Set up a second factor', consequence: 'First confirm that it is you.', label: 'Continue' },
    move: {
        title: 'Move to another authenticator',
        consequence: 'The present one works until the new one is confirmed.',
        label: 'Continue',
    },
    renewCodes: {
        title: 'Make new recovery codes?',
        consequence: 'Your present recovery codes will stop working.',
        label: 'Make new codes',
    },
    turnOff: {
        title: 'Turn off your second factor?',
        consequence: 'Your password alone will then open your account.',
        label: 'Turn off',
    },
};

export type FactorChange = keyof typeof CHANGES;

interface ProofDialogProps {
    change: FactorChange;
    onProof: (proof: Proof) => Promise<void>;
    onClose: () => void;
}

export function ProofDialog({ change, onProof, onClose }: ProofDialogProps): ReactElement {
    const { label, ...words } = CHANGES[change];
    const needsCode = change !== 'setUp';
    const { close, fail } = useClosing(onClose);
    const form = useSchemaForm(proofSchema, { password: '', code: needsCode ? '' : undefined }, (proof) =>
        onProof(proof).catch(fail),
    );
    return (
        <Dialog
            {...words}
            icon="shield-key-outline"
            danger={change === 'turnOff'}
            failure={form.failure}
            action={{ label, onPress: form.submit, busy: form.busy }}
            onClose={close}
        >
            <FormText
                {...(needsCode ? enterMovesTo(form, 'code') : enterSubmits(form))}
                name="password"
                label="Password"
                secret
                autoComplete="current-password"
                autoFocus
            />
            {needsCode && <CodeField form={form} name="code" />}
        </Dialog>
    );
}
