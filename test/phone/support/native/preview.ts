/** What the app has posted into web views, oldest first. */
export const postedToWebView = () => jest.requireMock('react-native-webview').posted.map((text) => JSON.parse(text));

jest.mock('../../../../apps/mobile/src/features/files/pdfViewer/generated/viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({
            async downloadAsync() {
                const { File, Paths } = jest.requireMock('expo-file-system');
                const page = new File(Paths.cache, 'viewer.html');
                page.write('<title>PDF preview</title>');
                return { localUri: page.uri };
            },
        }),
    },
}));
jest.mock('expo-file-system/legacy', () => ({
    async copyAsync({ from, to }) {
        const { File } = jest.requireMock('expo-file-system');
        jest.requireActual('node:fs').copyFileSync(new File(from).path, new File(to).path);
    },
    async readAsStringAsync(uri, { encoding, position, length }) {
        const { File } = jest.requireMock('expo-file-system');
        const content = jest.requireActual('node:fs').readFileSync(new File(uri).path);
        return content.toString(encoding, position, position + length);
    },
}));
jest.mock('react-native-webview', () => {
    const React = jest.requireActual('react');
    const posted = [];
    function WebView({ ref, ...props }) {
        React.useImperativeHandle(ref, () => ({ postMessage: (text) => posted.push(text) }));
        return React.createElement('RNCWebView', props);
    }
    return { WebView, posted };
});
