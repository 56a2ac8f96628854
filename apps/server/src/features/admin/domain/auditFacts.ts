import {
    DEVICE_MODE_LABELS,
    POLICY_LABELS,
    policySchema,
    quotaInGb,
    ROLE_LABELS,
    SECOND_FACTOR_LABELS,
    type AuditEvent,
    type AuditFacts,
    type Group,
    type NetworkSite,
    type Policy,
    type Profile,
} from '@stowgate/shared';

import { formatInUtc } from '../../../infrastructure/utcTime';

const onOrOff = (isOn: boolean): string => (isOn ? 'On' : 'Off');

export function target({ id, name }: { id: string; name: string }): Pick<AuditEvent, 'targetId' | 'targetName'> {
    return { targetId: id, targetName: name };
}

/** Only the facts that differ, or null when none does. */
export function differences(before: AuditFacts, after: AuditFacts): Pick<AuditEvent, 'before' | 'after'> | null {
    const changed = (facts: AuditFacts): [string, string][] =>
        Object.entries(facts).filter(([label]) => before[label] !== after[label]);
    const [was, is] = [changed(before), changed(after)];
    return was.length + is.length > 0 ? { before: Object.fromEntries(was), after: Object.fromEntries(is) } : null;
}

export function profileFacts(profile: Profile, groups: Map<string, Group>): AuditFacts {
    const { groupId, accessEndsAt } = profile;
    return {
        'User ID': profile.loginId,
        Name: profile.name,
        'E-mail': profile.email,
        Quota: `${quotaInGb(profile.quotaBytes)} GB`,
        Group: (groupId && groups.get(groupId)?.name) ?? 'No group',
        Role: ROLE_LABELS[profile.role],
        ...(accessEndsAt && { 'Access ends': formatInUtc(accessEndsAt) }),
    };
}

export function groupFacts({ name, canCreateLink, canCreateFolder }: Group): AuditFacts {
    return { Name: name, 'Link creation': onOrOff(canCreateLink), 'Folder creation': onOrOff(canCreateFolder) };
}

export function siteFacts({ name, cidrs }: NetworkSite): AuditFacts {
    return { Name: name, Ranges: cidrs.join(', ') };
}

export function policyFacts(policy: Policy): AuditFacts {
    const worded = {
        ...policy,
        deviceMode: DEVICE_MODE_LABELS[policy.deviceMode],
        secondFactor: SECOND_FACTOR_LABELS[policy.secondFactor],
        pwExpiryDays: policy.pwExpiryDays || 'Never',
        idleMinutes: policy.idleMinutes || "Each user's choice",
    };
    return Object.fromEntries(
        policySchema.keyof().options.map((rule) => {
            const value = worded[rule];
            return [POLICY_LABELS[rule], typeof value === 'boolean' ? onOrOff(value) : String(value)];
        }),
    );
}
