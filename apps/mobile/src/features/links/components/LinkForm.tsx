import { MAX_LINK_DAYS, MAX_LINK_DOWNLOADS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import type { SchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { LinkFormText, LinkTerms } from '../domain/linkForm';

export function LinkForm({
    form,
    online,
}: {
    form: SchemaForm<LinkFormText, LinkTerms>;
    online: boolean;
}): ReactElement {
    const field = { control: form.control, onSubmitEditing: online ? form.submit : undefined };
    return (
        <>
            <Section title="Limits">
                <FormText
                    control={form.control}
                    name="password"
                    label="Password (optional)"
                    hint="Without one, the link alone opens the file"
                    secret
                    autoComplete="new-password"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('maxDownloads')}
                />
                <FormText
                    {...field}
                    name="maxDownloads"
                    label="Maximum downloads"
                    hint={`1–${MAX_LINK_DOWNLOADS}, or empty for unlimited`}
                    placeholder="Unlimited"
                    inputMode="numeric"
                />
                <FormText
                    {...field}
                    name="days"
                    label="Expiry in days"
                    hint={`1–${MAX_LINK_DAYS}`}
                    inputMode="numeric"
                />
            </Section>
            <Notice tone="danger" message={form.failure} />
            <Button
                label="Create Link"
                icon="link-variant-plus"
                busy={form.busy}
                disabled={!online}
                onPress={form.submit}
            />
            <DiscardGuard unsaved={form.unsaved} />
        </>
    );
}
