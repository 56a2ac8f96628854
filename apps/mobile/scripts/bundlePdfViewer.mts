export function bundlePdfViewer(): Promise<void> {
    return Promise.resolve();
}
