import express, { type Express } from 'express';

/** Serves an exported app, whose routes are all its one page. */
export function webBuildIn(root: string): Express {
    return express()
        .use(express.static(root))
        .use((_request, response) => response.sendFile('index.html', { root }));
}
