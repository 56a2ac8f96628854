import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { asRefusal } from './errors';

export interface SchemaForm<Typed extends FieldValues, Parsed = Typed> extends UseFormReturn<Typed, unknown, Parsed> {
    submit: () => void;
    busy: boolean;
    /** A refusal that belongs to no single field. */
    failure: string | undefined;
    /** True while leaving would lose what was typed. */
    unsaved: boolean;
}

/** A form checked by a schema. A refusal from `save` is shown beside its field, and what was typed stays. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<Typed>,
    save: (values: Parsed) => Promise<unknown>,
): SchemaForm<Typed, Parsed> {
    const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
    const { isSubmitting, isDirty, errors } = form.formState;

    const submit = form.handleSubmit(async (values) => {
        try {
            await save(values);
            form.reset(form.getValues());
        } catch (error) {
            const { message, field } = asRefusal(error).details;
            const isOurs = field !== undefined && get(form.getValues(), field) !== undefined;
            form.setError(isOurs ? (field as Path<Typed>) : 'root', { message }, { shouldFocus: isOurs });
        }
    });

    return {
        ...form,
        submit: () => void (isSubmitting || submit()),
        busy: isSubmitting,
        failure: errors.root?.message,
        unsaved: isDirty && !isSubmitting,
    };
}
