import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../styles/tokens';
import { Button } from './Button';
import { GatePage } from './GatePage';
import { Notice } from './Notice';

interface SplashProps extends PropsWithChildren {
    problem: string | undefined;
    onRetry: () => void;
}

/** Shown while the app starts, or with the reason why it cannot. Its children are further ways out. */
export function Splash({ problem, onRetry, children }: SplashProps): ReactElement {
    return (
        <GatePage title="Stowgate">
            {problem === undefined ? (
                <ActivityIndicator aria-label="Loading" color={colors.brand} />
            ) : (
                <>
                    <Notice tone="danger" message={problem} />
                    <Button label="Retry" onPress={onRetry} />
                    {children}
                </>
            )}
        </GatePage>
    );
}
