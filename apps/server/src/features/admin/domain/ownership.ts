import { Refusal, type Company } from '@stowgate/shared';

/** Another company's document is treated as one that does not exist. */
export function ownedBy<Stored extends { companyId: string }>(company: Company, document: Stored | undefined): Stored {
    if (document?.companyId !== company.id) throw new Refusal('not_found');
    return document;
}
