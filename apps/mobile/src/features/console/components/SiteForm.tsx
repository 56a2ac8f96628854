import type { NetworkSite } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useSiteForm } from '../hooks/useSiteForm';
import { FormPage } from './FormPage';
import { NetworkPreview } from './NetworkPreview';

export function SiteForm({ site }: { site: NetworkSite | null }): ReactElement {
    const { form, enforced, ownAddress, addOwnAddress, removal } = useSiteForm(site);
    return (
        <FormPage
            icon="office-building-marker-outline"
            overline="Network sites"
            title={site?.name ?? 'New site'}
            submitLabel={site ? 'Save' : 'Create site'}
            removalDetail={enforced && <NetworkPreview withoutSiteId={site?.id} />}
            {...{ form, removal }}
        >
            {enforced && <Notice tone="warning" message="Enforcement is on, so a change here applies at once." />}
            <Section>
                <FormText control={form.control} name="name" label="Name" autoComplete="off" />
                <FormText
                    control={form.control}
                    name="ranges"
                    label="CIDR ranges"
                    multiline
                    autoCapitalize="none"
                    hint="Public IPv4 or IPv6 ranges such as 203.0.113.0/24, or single addresses. Separate them with commas, spaces or line breaks."
                />
                {ownAddress && (
                    <Button
                        label={`Add my address, ${ownAddress}`}
                        kind="secondary"
                        icon="crosshairs-gps"
                        compact
                        onPress={addOwnAddress}
                    />
                )}
            </Section>
        </FormPage>
    );
}
