import type { CollectionName, DocumentOf } from '@stowgate/shared';

type FieldOfCollection = { [Name in CollectionName]: [Name, keyof DocumentOf<Name>] }[CollectionName];

/** Every stored field that a master key seals. Each is sealed under its document's path. */
export const SEALED_FIELDS: FieldOfCollection[] = [
    ['blobs', 'key'],
    ['factorSetups', 'secret'],
    ['linkSecrets', 'token'],
    ['secondFactors', 'secret'],
];
