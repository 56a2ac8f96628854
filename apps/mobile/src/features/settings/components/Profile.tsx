import { formatDateTime, ROLE_LABELS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { Facts } from '../../../components/Facts';
import { Section } from '../../../components/Section';

export function Profile(): ReactElement {
    const { user, company, group } = useAccount();
    return (
        <Section title="Who I am">
            <Facts
                facts={{
                    Name: user.name,
                    'User ID': user.loginId,
                    'E-mail': user.email,
                    Company: company.name,
                    'Company ID': company.code,
                    Role: ROLE_LABELS[user.role],
                    Group: group?.name,
                    'Access ends': user.accessEndsAt && formatDateTime(user.accessEndsAt),
                }}
            />
        </Section>
    );
}
