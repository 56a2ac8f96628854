@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* A frame whose colour scheme differs from its page's is given an opaque ground. */
:root {
    color-scheme: light;
}

body {
    margin: 0;
}

.scroller {
    position: absolute;
    inset: 0;
    overflow: auto;
    scrollbar-width: thin;
    scrollbar-gutter: stable;
}
