import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK } from '@stowgate/dev/stack/emulators';
import { ROOT_DIR } from '@stowgate/dev/stack/paths';
import { webBuildIn } from '@stowgate/dev/stack/webBuild';
import express from 'express';
import picomatch from 'picomatch';

import { WEB_BUILD_DIR } from './paths';

/** Sends production's headers, so that every browser test runs under its content policy. Only the server has moved. */
export function hostedWebBuild() {
    const { hosting } = JSON.parse(readFileSync(path.join(ROOT_DIR, 'apps/mobile/firebase.json'), 'utf8'));
    return express()
        .use((request, response, next) => {
            const rules = hosting.headers.filter(({ source }) => picomatch.isMatch(request.path, source));
            for (const { key, value } of rules.flatMap(({ headers }) => headers)) {
                response.set(key, value.replace('https://*.run.app', `http://${LOOPBACK}:*`));
            }
            next();
        })
        .use(webBuildIn(WEB_BUILD_DIR));
}
