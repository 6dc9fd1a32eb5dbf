#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { serve } from './serve.mjs';

const DEFAULT_PORT = 4718;

const HELP = `Serves Espresso Shot Logger to the browser on this computer.

Usage: espresso-shot-logger [--port PORT]

  --port PORT  The port on localhost (default ${DEFAULT_PORT}). A browser keeps a separate
               log for each port, so use the same one every time.
  --help       Show this text.`;

async function main() {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: String(DEFAULT_PORT) }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(HELP);

  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port < 1 || port > 65535) {
    throw new Error(`The port must be a number from 1 to 65535, not "${values.port}".`);
  }
  const { url } = await serve(fileURLToPath(new URL('../dist', import.meta.url)), port);
  console.log(`Espresso Shot Logger is at ${url}`);
}

main().catch((error) => {
  const busy = `Port ${error.port} is in use. Stop the program that uses it: another port would show another, empty log.`;
  console.error(error.code === 'EADDRINUSE' ? busy : error.message);
  process.exitCode = 1;
});
