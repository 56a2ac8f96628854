import { useIsFocused } from '@react-navigation/native';
import { isRevocable, MAX_REFRESHED_LINKS, type ShareLink } from '@stowgate/shared';
import { useEffect, useRef } from 'react';

import { useClient, useOnline } from '../../../app/state/services';

/**
 * A link's document does not change when its file goes to Trash or its creator loses a right. This has the server
 * look at the live ones among `links`, once for each visit to the screen; what it finds comes through the listener.
 */
export function useFreshLinks(links: ShareLink[] | null): void {
    const client = useClient();
    const online = useOnline();
    const focused = useIsFocused();
    const asked = useRef(new Set<string>());

    useEffect(() => {
        if (!online || !focused) return asked.current.clear();
        const due = (links ?? []).filter((link) => !asked.current.has(link.id) && isRevocable(link, new Date()));
        while (due.length > 0) {
            const linkIds = due.splice(0, MAX_REFRESHED_LINKS).map(({ id }) => id);
            linkIds.forEach((id) => asked.current.add(id));
            client.call('refreshLinks', { linkIds }).catch(() => linkIds.forEach((id) => asked.current.delete(id)));
        }
    }, [client, online, focused, links]);
}
