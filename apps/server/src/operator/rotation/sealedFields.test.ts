import { collections } from '@stowgate/shared';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { SEALED_FIELDS } from './sealedFields';

test('rotation knows every field that holds a key id, however deep in it', () => {
    const sealed = Object.entries(collections).flatMap(([name, { shape }]) =>
        Object.keys(shape)
            .filter((field) => {
                const described = z.toJSONSchema(shape[field], { io: 'input', unrepresentable: 'any' });
                return JSON.stringify(described).includes('"keyId"');
            })
            .map((field) => [name, field]),
    );
    expect(sealed.toSorted()).toEqual(SEALED_FIELDS.toSorted());
});
