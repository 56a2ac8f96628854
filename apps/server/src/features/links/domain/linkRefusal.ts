const ASK_AGAIN = 'Ask the sender for a new link.';
const OPEN_AGAIN = 'To download the file again, open the link that you were sent.';

/** Each reason with its HTTP status, and the heading and advice that a recipient reads. */
const REASONS = {
    password_missing: [403, 'Enter the password', 'The sender gives it to you separately.'],
    password_wrong: [403, 'Wrong password', 'Check it with the sender.'],
    stopped: [403, 'This link is not available', 'The file cannot be shared at present. Ask the sender about it.'],
    unknown: [
        404,
        'This link does not exist',
        'Check that you have the whole address, or ask the sender for it again.',
    ],
    expired: [410, 'This link has expired', ASK_AGAIN],
    exhausted: [410, 'This link has reached its download limit', ASK_AGAIN],
    revoked: [410, 'This link was revoked', ASK_AGAIN],
    grant_lapsed: [410, 'This download can no longer be resumed', OPEN_AGAIN],
    grant_delivered: [410, 'This download has already finished', OPEN_AGAIN],
    grant_spent: [410, 'This download was restarted too often', OPEN_AGAIN],
    blocked: [429, 'This link is blocked for now', 'Too many wrong passwords were entered.'],
    too_many_requests: [429, 'Too many requests', 'Your network has asked for links too often.'],
    damaged: [500, 'This file cannot be read', 'Ask the sender to upload it again.'],
    unavailable: [503, 'The server could not answer', 'Try again in a moment.'],
} as const;

export type LinkRefusalReason = keyof typeof REASONS;

/** Why a recipient gets no file. Unlike a `Refusal`, it is worded for someone who has no account. */
export class LinkRefusal extends Error {
    readonly status: number;
    readonly advice: string;

    constructor(
        readonly reason: LinkRefusalReason,
        readonly retryInMs?: number,
    ) {
        const [status, heading, advice] = REASONS[reason];
        super(heading);
        this.status = status;
        this.advice = advice;
    }

    get concernsPassword(): boolean {
        return this.reason === 'password_missing' || this.reason === 'password_wrong';
    }
}
