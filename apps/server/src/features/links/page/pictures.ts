const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

const icon = (outline: string): string =>
    `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${outline}"/></svg>`;

export const ICONS = {
    alert: icon(`${CIRCLE}M12 7.5V13m0 3.4v.1`),
    barred: icon(`${CIRCLE}M5.7 5.7l12.6 12.6`),
    clock: icon(`${CIRCLE}M12 7v5l3.5 2`),
    download: icon('M12 4v11m-5-5 5 5 5-5M4 17v1a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-1'),
    eye: icon('M2 12s3.5-7 10-7 10 7 10 7-3.5 7-10 7S2 12 2 12zM12 9a3 3 0 1 0 0 6 3 3 0 0 0 0-6z'),
    file: icon('M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zm0 0v5h5'),
    lock: icon(
        'M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zm1 0V7a4 4 0 0 1 8 0v3m-4 4.5v2',
    ),
};

/** A box stowed under a gate. */
const LOGO =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
    '<rect width="64" height="64" rx="18" fill="#16304F"/>' +
    '<path d="M17 47V30a15 15 0 0 1 30 0v17" stroke="#5CA8FF" stroke-width="6" stroke-linecap="round" fill="none"/>' +
    '<rect x="25" y="35" width="14" height="14" rx="3.5" fill="#6FE3C1"/></svg>';

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO)}`;
