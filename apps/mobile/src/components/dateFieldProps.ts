import type { FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps {
    /** A day on the viewer's calendar as `2027-03-31`, or empty. */
    value: string;
    onChange: (day: string) => void;
}
