import { LOGIN_FAILURES, type LoginResult } from '@stowgate/shared';

import type { Tone } from '../../../styles/tokens';

export function toneOfResult(result: LoginResult): Tone {
    if (result === 'success') return 'success';
    return LOGIN_FAILURES.includes(result) ? 'danger' : 'neutral';
}
