import { Refusal, siteOfAddress, type NetworkSite } from '@stowgate/shared';

/** Refuses enforced networks that would shut out the admin who is setting them. */
export function requireAuthorAdmitted(sites: NetworkSite[], authorIp: string, field: string): void {
    if (siteOfAddress(sites, authorIp)) return;
    throw new Refusal('conflict', `That would shut you out: your address, ${authorIp}, would be in no site`, { field });
}
