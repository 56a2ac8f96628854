/** Metro treats a page as an asset. */
declare module '*.html' {
    const asset: number;
    export default asset;
}
