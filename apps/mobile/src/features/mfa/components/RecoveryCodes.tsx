import type { ReactElement } from 'react';

import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { saveGeneratedFile } from '../../../services/generatedFiles';
import { SecretText } from './SecretText';

export function RecoveryCodes({ codes }: { codes: string[] }): ReactElement {
    const text = codes.join('\n');
    const save = useAction(() =>
        saveGeneratedFile('Stowgate recovery codes.txt', 'text/plain', [new TextEncoder().encode(`${text}\n`)]),
    );
    return (
        <Section title="Recovery codes">
            <Words size="label" color="secondary">
                If you lose your authenticator, each of these signs you in once. Keep them somewhere safe, outside
                Stowgate. They are not shown again.
            </Words>
            <SecretText noun="codes" text={text}>
                <Button label="Save as file" icon="download" kind="secondary" compact grow onPress={save.run} />
            </SecretText>
        </Section>
    );
}
