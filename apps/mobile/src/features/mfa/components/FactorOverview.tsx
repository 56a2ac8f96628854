import { countOf, needsSecondFactor } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { useOnline } from '../../../app/state/services';
import { useAnswer } from '../../../app/state/useAnswer';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { FactorChange } from './ProofDialog';

const FEW_CODES = 3;

export function FactorOverview({ onAsk }: { onAsk: (change: FactorChange) => void }): ReactElement {
    const { user, company } = useAccount();
    const disabled = !useOnline();
    const { answer: codes } = useAnswer('countRecoveryCodes', user.hasSecondFactor ? {} : null);

    if (!user.hasSecondFactor) {
        return (
            <EmptyState
                icon="shield-key-outline"
                message="A stolen password should not be enough"
                detail="With a second factor, signing in also takes a code from an authenticator app on your phone."
            >
                <Button label="Set up" disabled={disabled} onPress={() => onAsk('setUp')} />
            </EmptyState>
        );
    }
    return (
        <>
            <Notice tone="success" message="Signing in takes your password and a code" />
            <Section flush>
                <ListRow
                    icon="lifebuoy"
                    tone={codes && codes.left <= FEW_CODES ? 'warning' : 'brand'}
                    title="New recovery codes"
                    detail={codes ? `${countOf(codes.left, 'code')} left` : 'For when your authenticator is lost'}
                    chevron
                    disabled={disabled}
                    onPress={() => onAsk('renewCodes')}
                />
                <ListRow
                    icon="cellphone-key"
                    title="Change authenticator"
                    detail="For a new phone or another app"
                    chevron
                    disabled={disabled}
                    onPress={() => onAsk('move')}
                />
            </Section>
            {needsSecondFactor(company, user) ? (
                <Notice message="Your company requires a second factor, so it cannot be turned off" />
            ) : (
                <Button label="Turn off" kind="danger" disabled={disabled} onPress={() => onAsk('turnOff')} />
            )}
        </>
    );
}
