// The link page's script includes this file, so it must not import the schema library.

/** Each code with its HTTP status and the sentence that users see when nothing more exact is known. */
const REFUSALS = {
    invalid: [400, 'That request is not valid'],
    weak_password: [400, 'The password does not meet the password policy'],
    bad_chunk: [400, 'Part of the file was damaged on its way'],
    over_limit: [400, 'That is over the limit'],
    bad_password: [401, 'Wrong company ID, user ID or password'],
    bad_code: [401, 'That code is wrong or was already used'],
    code_required: [401, 'Enter the code from your authenticator app'],
    signed_out: [401, 'Your session has ended. Sign in again'],
    forbidden: [403, "You don't have permission to do that"],
    locked: [403, 'Account locked by administrator'],
    account_ended: [403, 'Your access has ended. Contact your administrator'],
    device_denied: [403, 'This device is not approved'],
    network_denied: [403, 'Your company does not allow access from this network'],
    password_expired: [403, 'You must change your password'],
    mfa_setup_required: [403, 'Your company requires a second factor'],
    not_found: [404, 'That item no longer exists'],
    conflict: [409, 'That clashes with an existing item'],
    not_ready: [409, 'That is not ready yet'],
    quota_exceeded: [409, 'Not enough space'],
    source_changed: [409, 'The file changed while it was being sent'],
    pc_offline: [409, 'The PC is offline'],
    throttled: [429, 'Too many attempts. Try again later'],
    cancelled: [499, 'Cancelled'],
    damaged: [500, 'The stored file is damaged. Contact your administrator'],
    local_failure: [500, 'The file could not be read or saved on this device'],
    internal: [500, 'Something went wrong. Try again'],
    busy: [503, 'The server is busy. Try again'],
    store_unavailable: [503, 'File storage is not available. Try again'],
    unreachable: [503, "Can't reach server, retry"],
    timeout: [504, 'The server took too long to answer. Try again'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;
export const REFUSAL_CODES = Object.keys(REFUSALS) as RefusalCode[];
export type RefusalStatus = (typeof REFUSALS)[RefusalCode][0];

export interface RefusalDetails {
    code: RefusalCode;
    message: string;
    /** The dotted path of the input at fault, so that a form can show the message beside it. */
    field?: string;
    /** What a client needs in order to go on, such as a pending device's state. */
    facts?: Record<string, string | number | boolean>;
}

/** An expected failure, with a message fit to show. Server and clients throw the same class. */
export class Refusal extends Error {
    readonly details: RefusalDetails;

    constructor(
        readonly code: RefusalCode,
        message: string = REFUSALS[code][1],
        extra: Pick<RefusalDetails, 'field' | 'facts'> = {},
    ) {
        super(message);
        this.name = 'Refusal';
        this.details = { ...extra, code, message };
    }

    static from(details: RefusalDetails): Refusal {
        return new Refusal(details.code, details.message, details);
    }

    get status(): RefusalStatus {
        return REFUSALS[this.code][0];
    }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
    return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
