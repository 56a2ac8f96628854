/* What a browser draws by itself: the page before the app has loaded, scroll bars, focus rings and autofilled fields. */
html {
    color-scheme: dark;
    background: #080d14;
    scrollbar-color: #374863 transparent;
}

/* A screen's title takes the focus only to be read out. */
h1:focus {
    outline: none;
}
