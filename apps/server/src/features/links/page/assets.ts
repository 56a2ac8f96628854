/** As the build names them in `assetsDir`. Nothing else in that folder is served. */
export const PAGE_ASSETS = {
    styles: 'linkPage.css',
    script: 'linkPage.browser.js',
    serviceWorker: 'linkSaver.browser.js',
} as const;
