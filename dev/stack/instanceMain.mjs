// functions-framework's own command listens on every interface. This serves the same server on loopback alone.
import path from 'node:path';
import process from 'node:process';
import { pathToFileURL } from 'node:url';

import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';

const [sourceDir, name, port] = process.argv.slice(2);
const functions = await import(pathToFileURL(path.join(sourceDir, 'index.js')).href);
http(name, functions[name]);
const server = getTestServer(name).listen(Number(port), '127.0.0.1');
// The front closes idle connections. If this did too, a busy front would now and then write into a closed one.
server.keepAliveTimeout = 0;
