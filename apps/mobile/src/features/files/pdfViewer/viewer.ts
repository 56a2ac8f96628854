// This runs in a page of its own, apart from the app and its session. scripts/bundlePdfViewer.mts builds it.
import {
    AnnotationEditorType,
    AnnotationMode,
    getDocument,
    GlobalWorkerOptions,
    TouchManager,
    VerbosityLevel,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { colors } from '../../../styles/tokens';
import { bytesOf, listenToHost, receiveFile, tellHost } from './bridge';

declare const PDF_WORKER_SOURCE: string;
declare const PDF_RESOURCES: Record<string, string>;

const MAX_CANVAS_PIXELS = 2 ** 23;
const REDRAW_AFTER_PINCH_MS = 300;

class BundledResources {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        const base64 = PDF_RESOURCES[filename];
        if (base64 === undefined) throw new Error(`${filename} is not part of the viewer`);
        return bytesOf(base64);
    }
}

/** pdf.js draws only the pages in sight, and drops those far behind. With no scripting manager, a PDF runs nothing. */
function createViewer(pdf: PDFDocumentProxy): PDFViewer {
    const container = Object.assign(document.createElement('div'), { className: 'scroller', tabIndex: 0 });
    container.style.scrollbarColor = `${colors.faint} transparent`;
    container.append(Object.assign(document.createElement('div'), { className: 'pdfViewer' }));
    document.body.append(container);

    const eventBus = new EventBus();
    const linkService = new PDFLinkService({ eventBus });
    linkService.externalLinkEnabled = false;
    const viewer = new PDFViewer({
        container,
        eventBus,
        linkService,
        annotationMode: AnnotationMode.ENABLE,
        annotationEditorMode: AnnotationEditorType.DISABLE,
        enableAutoLinking: false,
        maxCanvasPixels: MAX_CANVAS_PIXELS,
        removePageBorders: true,
    });
    linkService.setViewer(viewer);

    // A covered screen has no width, and nothing to fit.
    const fit = (): void => void (viewer.pagesCount && container.clientWidth && (viewer.currentScaleValue = 'auto'));
    const report = (): void =>
        tellHost({ type: 'shows', page: viewer.currentPageNumber, pageCount: viewer.pagesCount });
    window.addEventListener('resize', fit);
    eventBus.on('pagesinit', fit);
    eventBus.on('pagesinit', report);
    eventBus.on('pagechanging', report);
    viewer.setDocument(pdf);
    linkService.setDocument(pdf);
    return viewer;
}

function followZoom(viewer: PDFViewer): void {
    listenToHost((message) => message.type === 'zoom' && viewer.updateScale({ scaleFactor: message.factor }));
    new TouchManager({
        container: window,
        signal: new AbortController().signal,
        onPinching: (origin: number[], before: number, now: number) =>
            viewer.updateScale({ origin, scaleFactor: now / before, drawingDelay: REDRAW_AFTER_PINCH_MS }),
    });
}

function reportFailure(error: unknown): void {
    tellHost({ type: 'failed', needsPassword: error instanceof Error && error.name === 'PasswordException' });
}

async function show(): Promise<void> {
    const worker = new Worker(URL.createObjectURL(new Blob([PDF_WORKER_SOURCE], { type: 'text/javascript' })));
    worker.addEventListener('error', reportFailure);
    GlobalWorkerOptions.workerPort = worker;
    const { promise } = getDocument({
        data: await receiveFile(),
        BinaryDataFactory: BundledResources,
        verbosity: VerbosityLevel.ERRORS,
    });
    followZoom(createViewer(await promise));
}

show().catch(reportFailure);
