import type { Condition } from '@stowgate/client';
import type { DocumentOf, Folder, Group, NetworkSite } from '@stowgate/shared';
import { useMemo } from 'react';

import { useAccount } from '../../../app/state/account';
import { useLiveQuery, type LiveDocument } from '../../../app/state/liveData';
import type { LiveRows } from '../../../app/state/liveRows';
import { sortedByName } from '../domain/lists';

type CompanyCollection = 'groups' | 'folders' | 'folderAccess' | 'devices' | 'networkSites';

/** Rules let an admin list a collection only through a query that names the company. */
export function useCompanyRows<Name extends CompanyCollection>(
    collection: Name,
    where: Condition<Name>[] = [],
): LiveRows<DocumentOf<Name>> {
    const ofCompany = ['companyId', '==', useAccount().company.id] as Condition<Name>;
    return useLiveQuery({ collection, where: [ofCompany, ...where] });
}

export function useSorted<Item extends { name: string }>({ rows, ...source }: LiveRows<Item>): LiveRows<Item> {
    return { ...source, rows: useMemo(() => rows && sortedByName(rows), [rows]) };
}

export function useGroups(): LiveRows<Group> {
    return useSorted(useCompanyRows('groups'));
}

export function useSites(): LiveRows<NetworkSite> {
    return useSorted(useCompanyRows('networkSites'));
}

export function useSharedFolders(): LiveRows<Folder> {
    return useSorted(
        useCompanyRows('folders', [
            ['kind', '==', 'shared'],
            ['parentId', '==', null],
        ]),
    );
}

/** Rows worked out from several lists. They fail when any of those does, and a retry asks for them all. */
export function combined<Row>(sources: Omit<LiveRows<unknown>, 'rows'>[], rows: Row[] | null): LiveRows<Row> {
    return {
        rows,
        error: sources.find(({ error }) => error)?.error ?? null,
        retry: () => sources.forEach(({ retry }) => retry()),
    };
}

export function itemOf<Item extends { id: string }>(
    { rows, ...source }: LiveRows<Item>,
    id: string,
): LiveDocument<Item> {
    return { ...source, document: rows ? (rows.find((item) => item.id === id) ?? null) : undefined };
}
