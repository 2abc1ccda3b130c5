// Exits with one line that names the first missing prerequisite of the groups in the arguments.
import { existsSync } from 'node:fs';
import { once } from 'node:events';
import { connect } from 'node:net';

import which from 'which';

import { findChromium } from './findChromium.cjs';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
const databaseAddress = { host: databaseUrl.hostname, port: Number(databaseUrl.port || 5432) };

async function isDatabaseListening() {
  const socket = connect(databaseAddress);
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

const PREREQUISITES = {
  server: [
    [() => which.sync('poetry', { nothrow: true }), 'Poetry 2 is not on PATH.'],
    [
      () => existsSync('server/.venv'),
      "The server's packages are not installed: run poetry -C server install.",
    ],
    [
      isDatabaseListening,
      `PostgreSQL is not listening on ${databaseAddress.host}:${databaseAddress.port}: start it or set DATABASE_URL.`,
    ],
  ],
  chromium: [[findChromium, 'Chromium is not on PATH: install it or set CHROMIUM_PATH.']],
};

for (const [isPresent, message] of process.argv.slice(2).flatMap(group => PREREQUISITES[group])) {
  if (!(await isPresent())) {
    console.error(message);
    process.exit(1);
  }
}
