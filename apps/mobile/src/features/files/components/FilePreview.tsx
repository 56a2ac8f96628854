import type { StoredFile } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Awaiting, EmptyState } from '../../../components/EmptyState';
import { fileKind } from '../../../components/fileKind';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, radius } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import type { NoPreview, PreviewKind } from '../domain/previewPlan';
import { usePreviewCopy } from '../hooks/usePreviewCopy';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { PreviewBar } from './PreviewBar';

/** Leaves a phone room for the buttons below. */
const SHARE_OF_HEIGHT = 0.5;

interface FilePreviewProps<Plan> {
    file: StoredFile;
    plan: Plan;
    enlarged: boolean;
    onToggleSize: () => void;
}

export function FilePreview({ plan, ...props }: FilePreviewProps<PreviewKind | NoPreview>): ReactElement {
    const { height } = useWindowDimensions();
    const fills = useIsWide() || props.enlarged;
    const draws = typeof plan === 'string';
    return (
        <View style={[styles.frame, fills ? styles.fill : draws && { minHeight: height * SHARE_OF_HEIGHT }]}>
            {draws ? (
                <Content key={`${plan}:${props.file.storageRef}`} {...props} plan={plan} />
            ) : (
                <Absent file={props.file} {...plan} />
            )}
        </View>
    );
}

function Content({ file, plan, enlarged, onToggleSize }: FilePreviewProps<PreviewKind>): ReactElement {
    const { copy, error, fraction = 0, awaitsNetwork, retry } = usePreviewCopy(file);
    const [failure, setFailure] = useState<NoPreview>();
    const resize = (
        <IconButton
            label={enlarged ? 'Shrink preview' : 'Enlarge preview'}
            icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
            onPress={onToggleSize}
        />
    );

    if (plan === 'pdf' && !failure && !awaitsNetwork && !error) {
        return (
            <PdfPreview file={file} copy={copy} progress={body()} onFailure={setFailure}>
                {resize}
            </PdfPreview>
        );
    }
    if (copy && !failure) {
        return (
            <ImagePreview file={file} copy={copy} onFailure={setFailure}>
                {resize}
            </ImagePreview>
        );
    }

    function body(): ReactElement {
        if (failure) return <Absent file={file} {...failure} />;
        if (awaitsNetwork) return <Absent file={file} reason="The preview will load when you are back online" />;
        if (error) return <Awaiting error={error} retry={retry} />;
        return (
            <EmptyState icon={fileKind(file.name).icon} message="Loading the preview">
                <View style={styles.progress}>
                    <ProgressBar label="Loading the preview" fraction={fraction} />
                </View>
            </EmptyState>
        );
    }

    return (
        <>
            <PreviewBar>{resize}</PreviewBar>
            <View style={styles.body}>{body()}</View>
        </>
    );
}

function Absent({ file, reason, advice }: NoPreview & { file: StoredFile }): ReactElement {
    return <EmptyState icon={fileKind(file.name).icon} tone="neutral" message={reason} detail={advice} />;
}

const styles = StyleSheet.create({
    frame: {
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset,
    },
    fill: { flex: 1 },
    body: { flexGrow: 1, justifyContent: 'center' },
    progress: { width: 160 },
});
