import { canonicalAddress, siteFormSchema, type CallInput, type CallRequest, type NetworkSite } from '@stowgate/shared';

import { useAccount } from '../../../app/state/account';
import { useAnswer } from '../../../app/state/useAnswer';
import type { SchemaForm } from '../../../app/state/useSchemaForm';
import type { Removal } from '../domain/removal';
import { useEditor } from './useEditor';
import { useLiveForm } from './useLiveForm';

interface SiteFormModel {
    form: SchemaForm<CallRequest<'saveSite'>, CallInput<'saveSite'>>;
    enforced: boolean;
    ownAddress: string | null;
    addOwnAddress: () => void;
    removal: Removal | null;
}

export function useSiteForm(site: NetworkSite | null): SiteFormModel {
    const { id: siteId, finishWith } = useEditor(site);
    const enforced = useAccount().company.networkEnforce;
    const ownAddress = canonicalAddress(useAnswer('ownAddress', {}).answer?.address ?? '');
    const stored = { siteId, name: site?.name ?? '', ranges: site?.cidrs.join('\n') ?? '' };
    const form = useLiveForm(siteFormSchema, stored, (values) =>
        finishWith('saveSite', { ...values, ranges: values.ranges.join('\n') }, 'Site saved'),
    );
    return {
        form,
        enforced,
        ownAddress,
        addOwnAddress() {
            const ranges = `${form.getValues('ranges').trim()}\n${ownAddress}`.trim();
            form.setValue('ranges', ranges, { shouldDirty: true, shouldValidate: true });
        },
        removal: site && {
            label: 'Remove site',
            subject: site.name,
            consequence: enforced
                ? 'Everyone on its networks is shut out at once. No file is lost.'
                : 'Sign-ins from its networks will be logged as unregistered. Nobody is shut out while enforcement is off.',
            remove: () => finishWith('removeSite', { siteId }, 'Site removed'),
        },
    };
}
