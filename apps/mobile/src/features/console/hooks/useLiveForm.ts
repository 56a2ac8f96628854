import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useSchemaForm, type SchemaForm } from '../../../app/state/useSchemaForm';

/** A form over stored values. Fields that have not been touched follow them, as when another admin saves first. */
export function useLiveForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    stored: DefaultValues<Typed>,
    save: (values: Parsed) => Promise<unknown>,
): SchemaForm<Typed, Parsed> {
    const form = useSchemaForm(schema, stored, save);
    const keepDirtyValues = Object.keys(form.formState.dirtyFields).length > 0;
    const follow = useEffectEvent(() => {
        if (!form.busy) form.reset(stored, { keepDirtyValues, keepErrors: true, keepFieldsRef: true });
    });
    const storedKey = JSON.stringify(stored);
    useEffect(() => follow(), [storedKey]);
    return form;
}
