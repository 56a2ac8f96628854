export interface Finding {
    /** `bytes`: a blob does not read back. `record`: a file has no blob to match. `usage`: a user's count is off. */
    kind: 'bytes' | 'record' | 'usage';
    /** The document at fault. */
    path: string;
    message: string;
    repaired: boolean;
}
