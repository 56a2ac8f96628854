import { mayCreateLink, Refusal, type CallOutput, type StoredFile } from '@stowgate/shared';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useTabOfRoot } from '../../../app/navigation/tabs';
import { useAccount } from '../../../app/state/account';
import { useLiveDocument } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { useAction } from '../../../app/state/useAction';
import { useSchemaForm, type SchemaForm } from '../../../app/state/useSchemaForm';
import { EMPTY_LINK_FORM, linkFormSchema, type LinkFormText, type LinkTerms } from '../domain/linkForm';
import { shareAddress } from '../services/shareAddress';

type CreatedLink = CallOutput<'createLink'> & { hasPassword: boolean; maxDownloads: number | null };

export interface LinkResultModel extends CreatedLink {
    copy: () => void;
    share: () => void;
    done: () => void;
}

interface CreateLinkPageModel {
    /** Null while it loads, and when `error` says why it cannot be shared. */
    file: StoredFile | null;
    error: Refusal | null;
    retry: () => void;
    online: boolean;
    form: SchemaForm<LinkFormText, LinkTerms>;
    result: LinkResultModel | null;
}

export function useCreateLinkPage(): CreateLinkPageModel {
    const { fileId } = useParams<'CreateLink'>();
    const account = useAccount();
    const client = useClient();
    const navigation = useAppNavigation();
    const toasts = useToasts();
    const online = useOnline();
    const { document: file, error, retry } = useLiveDocument('files', fileId);
    useTabOfRoot(file?.rootId);
    const [created, setCreated] = useState<CreatedLink | null>(null);
    // After a lost reply the same terms ask for the same link, while changed terms must not be answered with it.
    const [idsByTerms] = useState(() => new Map<string, string>());

    const form = useSchemaForm(linkFormSchema, EMPTY_LINK_FORM, async (terms) => {
        const key = JSON.stringify(terms);
        const linkId = idsByTerms.get(key) ?? randomUUID();
        idsByTerms.set(key, linkId);
        const link = await client.call('createLink', { ...terms, linkId, fileId });
        setCreated({ ...link, hasPassword: terms.password !== null, maxDownloads: terms.maxDownloads });
        toasts.success('Link created');
    });
    const copy = useAction(async (url: string) => {
        if (await setStringAsync(url)) toasts.success('Link copied');
        else toasts.failure('The link could not be copied. Select it and copy it yourself');
    });
    // The file's name stays out of the message, since a password is meant to hide it.
    const share = useAction((url: string) => shareAddress(url, `A file from ${account.user.name}`));

    function refusal(): Refusal | null {
        if (file === undefined) return error;
        if (file === null || file.deletedAt) return new Refusal('not_found');
        return mayCreateLink(account.group, 'download') ? null : new Refusal('forbidden');
    }
    const refused = refusal();

    return {
        file: refused ? null : (file ?? null),
        error: refused,
        retry,
        online,
        form,
        result: created && {
            ...created,
            copy: () => copy.run(created.url),
            share: () => share.run(created.url),
            done: navigation.goBack,
        },
    };
}
