/* What a browser draws by itself: the page before the app has loaded, scroll bars, focus rings and autofilled fields. */
html {
    color-scheme: dark;
    background: #080d14;
    scrollbar-color: #374863 transparent;
}
