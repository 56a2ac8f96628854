// A page cannot work once it is closed.
export { warnBeforeClosing as keepWorking } from './closeWarning';

/** A browser has no place for this outside the page. */
export function showWorkProgress(): void {}
