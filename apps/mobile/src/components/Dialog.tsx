import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAction } from '../app/state/useAction';
import { space } from '../styles/tokens';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { useClosing } from './useClosing';
import { Words } from './Words';

interface DialogContent extends PropsWithChildren {
    icon: IconName;
    title: string;
    /** The name of what the dialog is about. */
    subject?: string;
    consequence?: string;
    danger?: boolean;
    closeLabel?: string;
    onClose: () => void;
}

interface DialogProps extends DialogContent {
    action?: { label: string; onPress: () => void; busy?: boolean; disabled?: boolean };
    failure?: string;
}

export function Dialog(props: DialogProps): ReactElement {
    const { icon, title, subject, consequence, danger, closeLabel = 'Cancel', onClose, action, failure } = props;
    return (
        <Overlay label={title} position="center" onClose={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialog}>
                <View style={styles.head}>
                    <IconTile name={icon} size={52} tone={danger ? 'danger' : 'brand'} />
                    <Words role="heading" size="heading" centered>
                        {title}
                    </Words>
                    {subject !== undefined && (
                        <Words bold centered color="brandBright" numberOfLines={3} style={styles.line}>
                            {subject}
                        </Words>
                    )}
                    {consequence !== undefined && (
                        <Words size="label" color="secondary" centered style={styles.line}>
                            {consequence}
                        </Words>
                    )}
                </View>
                {props.children}
                <Notice tone="danger" message={failure} />
                <Row wrap>
                    <Button label={action?.busy ? 'Close' : closeLabel} kind="secondary" grow onPress={onClose} />
                    {action && <Button {...action} kind={danger ? 'danger' : 'primary'} grow />}
                </Row>
            </ScrollView>
        </Overlay>
    );
}

interface ConfirmDialogProps extends DialogContent {
    confirmLabel: string;
    onConfirm: () => Promise<unknown>;
}

/** Closes once `onConfirm` has worked, and stays to show why if it has not. */
export function ConfirmDialog({ confirmLabel, onConfirm, ...content }: ConfirmDialogProps): ReactElement {
    const [failure, setFailure] = useState<string>();
    const { close, fail } = useClosing(content.onClose);
    const { run, busy } = useAction(() => onConfirm().then(close, fail), setFailure);
    return (
        <Dialog
            {...content}
            onClose={close}
            failure={busy ? undefined : failure}
            action={{ label: confirmLabel, onPress: run, busy }}
        />
    );
}

const styles = StyleSheet.create({
    dialog: { gap: space.md, padding: space.lg },
    head: { alignItems: 'center', gap: space.sm },
    line: { alignSelf: 'stretch' },
});
