import { POLICY_LABELS, type Company, type NetworkSite, type Policy } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import type { LiveRows } from '../../../app/state/liveRows';
import { useOnline } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import { questionAbout, type PolicyQuestion } from '../domain/policyQuestions';
import { useSites } from './companyLists';
import { useConsoleCall } from './useConsoleCall';
import { useDeviceRequests, type DeviceRequest } from './useDeviceRequests';

interface RuleControl<Value> {
    label: string;
    value: Value;
    onChange: (value: Value) => void;
    disabled: boolean;
}

export interface SecurityPageModel {
    company: Company;
    /** The props of a control that saves its rule as soon as it is changed, after a question if the change is grave. */
    controlOf: <Rule extends keyof Policy>(rule: Rule) => RuleControl<Policy[Rule]>;
    question: (PolicyQuestion & { enforces: boolean; onConfirm: () => Promise<void>; onClose: () => void }) | null;
    requests: LiveRows<DeviceRequest>;
    sites: LiveRows<NetworkSite>;
    openRequests: () => void;
    openSite: (site: NetworkSite) => void;
    addSite: () => void;
}

export function useSecurityPage(): SecurityPageModel {
    const navigation = useAppNavigation();
    const { company } = useAccount();
    const online = useOnline();
    const call = useConsoleCall();
    const [proposed, setProposed] = useState<Partial<Policy>>({});
    const save = (rules: Partial<Policy>): Promise<void> => call('setPolicy', rules, 'Policy saved');
    const saving = useAction(save);
    const question = questionAbout(proposed);

    return {
        company,
        controlOf: (rule) => ({
            label: POLICY_LABELS[rule],
            value: company[rule],
            disabled: saving.busy || !online,
            onChange(value) {
                if (value === company[rule]) return;
                const rules = { [rule]: value };
                if (questionAbout(rules)) setProposed(rules);
                else saving.run(rules);
            },
        }),
        question: question && {
            ...question,
            enforces: proposed.networkEnforce === true,
            onConfirm: () => save(proposed),
            onClose: () => setProposed({}),
        },
        requests: useDeviceRequests(),
        sites: useSites(),
        openRequests: () => navigation.navigate('DeviceRequests'),
        openSite: ({ id }) => navigation.navigate('EditSite', { siteId: id }),
        addSite: () => navigation.navigate('NewSite'),
    };
}
