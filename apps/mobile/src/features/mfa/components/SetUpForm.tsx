import { codeFormSchema, type AuthenticatorKey } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useToasts } from '../../../app/state/toasts';
import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { radius, space } from '../../../styles/tokens';
import { enterSubmits } from '../../auth/components/enterKey';
import { AUTHENTICATOR_CODE } from './CodeField';
import { SecretText } from './SecretText';

const QR_SIZE_PT = 180;

const inTwoLines = (secret: string): string => secret.replace(/.{16}/, '$&\n').replace(/.{4}(?=.)/g, '$& ');

interface SetUpFormProps {
    offer: AuthenticatorKey;
    onConfirm: (answer: { code: string }) => Promise<void>;
}

export function SetUpForm({ offer: { secret, uri }, onConfirm }: SetUpFormProps): ReactElement {
    const toasts = useToasts();
    const form = useSchemaForm(codeFormSchema, { code: '' }, onConfirm);

    // A phone cannot scan its own screen.
    function openAuthenticator(): void {
        Linking.openURL(uri).catch(() => toasts.failure('No authenticator app was found on this phone'));
    }

    return (
        <>
            <Section title="1. Add Stowgate to an authenticator">
                <Words size="label" color="secondary" centered>
                    Scan this with an authenticator app, or type the key into it.
                </Words>
                <View accessible role="img" aria-label="QR code of the key" style={styles.qr}>
                    <QRCode value={uri} size={QR_SIZE_PT} ecl="L" />
                </View>
                <SecretText noun="key" text={inTwoLines(secret)} exact={secret}>
                    {Platform.OS !== 'web' && (
                        <Button label="Open authenticator" kind="secondary" compact grow onPress={openAuthenticator} />
                    )}
                </SecretText>
            </Section>
            <Section title="2. Enter its code">
                <FormText {...enterSubmits(form)} {...AUTHENTICATOR_CODE} name="code" />
                <Notice tone="danger" message={form.failure} />
                <Button label="Turn on" onPress={form.submit} busy={form.busy} />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    // Scanners need a light margin.
    qr: { alignSelf: 'center', padding: space.md, borderRadius: radius.md, backgroundColor: 'white' },
});
