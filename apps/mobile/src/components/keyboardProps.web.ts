import type { KeyboardEvent } from 'react';
import type { PressableProps, Role } from 'react-native';

const PRESSING_KEYS: Partial<Record<Role, string>> = {
    switch: ' ',
    radio: ' ',
    checkbox: ' ',
    tab: ' ',
    link: 'Enter',
};
const ARROW_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** The keys that a role promises, and that React Native for Web leaves unanswered. */
export function keyboardProps(role: Role, props: PressableProps, onPress: (() => void) | undefined): object {
    // Such a set is one stop for Tab, and the arrows move within it.
    const isOneOfSet = role === 'tab' || role === 'radio';
    const isStop = !props.disabled && (props['aria-selected'] ?? props['aria-checked']);

    function onKeyDown(event: KeyboardEvent): void {
        // With Alt or Cmd an arrow is the browser's Back or Forward.
        if (props.disabled || event.altKey || event.metaKey) return;
        const step = isOneOfSet && ARROW_STEPS[event.key];
        if (!step && event.key !== PRESSING_KEYS[role]) return;
        event.preventDefault();
        if (step) focusNeighbour(event.currentTarget, step);
        else if (!event.repeat) onPress?.();
    }

    return { onKeyDown, ...(isOneOfSet && { tabIndex: isStop ? 0 : -1 }) };
}

function focusNeighbour(member: Element, step: number): void {
    const set = [...(member.parentElement?.children ?? [])];
    const neighbour = set.at((set.indexOf(member) + step) % set.length);
    if (neighbour instanceof HTMLElement) neighbour.focus();
}
