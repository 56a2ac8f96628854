import { countOf, formatSize, MINUTE_MS } from '@stowgate/shared';
import { Eta } from 'eta';

import { formatInUtc } from '../../../infrastructure/utcTime';
import type { ServerSettings } from '../../../parts';
import type { LinkView } from '../application/viewLink';
import { publicAddress } from '../domain/addresses';
import type { LinkRefusal, LinkRefusalReason } from '../domain/linkRefusal';
import { newToken } from '../domain/tokens';
import { PAGE_ASSETS } from './assets';
import { ICONS, LOGO_URL } from './pictures';
import { TEMPLATES } from './templates';

const REFUSAL_ICONS: Partial<Record<LinkRefusalReason, string>> = {
    expired: ICONS.clock,
    grant_lapsed: ICONS.clock,
    exhausted: ICONS.download,
    grant_delivered: ICONS.download,
    revoked: ICONS.barred,
    stopped: ICONS.barred,
    blocked: ICONS.lock,
};

interface PageNotes {
    /** A grant of this browser's whose download did not finish. */
    unfinishedPath?: string | null;
    passwordFault?: string;
}

const eta = new Eta();
for (const [name, template] of Object.entries(TEMPLATES)) eta.loadTemplate(name, template);

export function renderDownloadPage(settings: ServerSettings, link: LinkView, notes: PageNotes): string {
    return render(settings, '@download', {
        ...link,
        ...notes,
        heading: `${link.senderName} sent you a file`,
        size: formatSize(link.sizeBytes),
        expiry: formatInUtc(link.expiresAt),
        press: newToken(),
    });
}

export function renderRefusalPage(settings: ServerSettings, refusal: LinkRefusal, notes: PageNotes = {}): string {
    const { reason, message, advice, retryInMs } = refusal;
    return render(settings, '@refusal', {
        ...notes,
        heading: message,
        advice,
        wait: retryInMs && countOf(Math.ceil(retryInMs / MINUTE_MS), 'minute'),
        icon: REFUSAL_ICONS[reason] ?? ICONS.alert,
    });
}

function render(settings: ServerSettings, template: keyof typeof TEMPLATES, content: object): string {
    const assetPath = (name: string): string => publicAddress(settings, `assets/${name}`).pathname;
    return eta.render(template, {
        ...content,
        icons: ICONS,
        logoUrl: LOGO_URL,
        stylesPath: assetPath(PAGE_ASSETS.styles),
        scriptPath: assetPath(PAGE_ASSETS.script),
    });
}
