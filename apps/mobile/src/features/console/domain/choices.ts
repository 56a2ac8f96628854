import { countOf } from '@stowgate/shared';

import type { Choice } from '../../../components/Segmented';

const USUAL_IDLE_MINUTES = [0, 1, 5, 15, 30, 60, 240, 480];

export function choicesOf<Value extends string>(
    labels: Record<Value, string>,
    details?: Record<Value, string>,
): Choice<Value>[] {
    return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value], detail: details?.[value] }));
}

export function idleChoices(currentMinutes: number): Choice<number>[] {
    return [...new Set([...USUAL_IDLE_MINUTES, currentMinutes])].map((value) => ({ value, label: idleLabel(value) }));
}

function idleLabel(minutes: number): string {
    if (minutes === 0) return 'Each user chooses';
    return minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute');
}
