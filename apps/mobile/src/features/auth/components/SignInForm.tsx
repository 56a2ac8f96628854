import { loginSchema } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import type { StepProps } from '../hooks/useSignInFlow';
import type { LastLogin } from '../services/lastLogin';
import { enterMovesTo, enterSubmits } from './enterKey';

export function SignInForm(props: StepProps<'credentials'> & { lastLogin: LastLogin }): ReactElement {
    const { state, flow, lastLogin } = props;
    const form = useSchemaForm(loginSchema, { ...lastLogin, password: '' }, (login) => flow.advance(login));
    const firstEmpty = lastLogin.company ? 'password' : 'company';
    // On a phone the keyboard would hide why the last session ended.
    const focused = Platform.OS === 'web' && firstEmpty;
    return (
        <>
            <Notice tone="danger" message={form.busy ? null : (form.failure ?? state.refusal?.message)} />
            <FormText
                {...enterMovesTo(form, 'user')}
                name="company"
                label="Company ID"
                autoCapitalize="none"
                autoComplete="organization"
                autoFocus={focused === 'company'}
            />
            <FormText
                {...enterMovesTo(form, 'password')}
                name="user"
                label="User ID"
                autoCapitalize="none"
                autoComplete="username"
            />
            <FormText
                {...enterSubmits(form)}
                name="password"
                label="Password"
                secret
                autoComplete="current-password"
                autoFocus={focused === 'password'}
            />
            <Button label="Sign in" onPress={form.submit} busy={form.busy} />
        </>
    );
}
