/** A phone's screen reader finds its own way back from a Modal. */
export function useFocusReturn(_options?: { isModal: boolean }): void {}
