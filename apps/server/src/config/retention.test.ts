import { collections } from '@stowgate/shared';
import { expect, test } from 'vitest';

import { fieldOverrides } from '../../firestore.indexes.json';

test('every collection whose documents expire, the logs among them, has a declared TTL policy', () => {
    const expiring = Object.keys(collections).filter((name) => 'expireAt' in collections[name].shape);
    const declared = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expireAt');
    expect(expiring).toEqual(expect.arrayContaining(['loginEvents', 'transferEvents', 'auditEvents']));
    expect(declared.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(expiring.sort());
});
