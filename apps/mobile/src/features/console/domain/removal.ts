export interface Removal {
    label: string;
    subject: string;
    /** What the removal affects. */
    consequence: string;
    /** Why it cannot be done at present. */
    obstacle?: string;
    remove: () => Promise<void>;
}
