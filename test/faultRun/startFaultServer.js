import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts `server/dev/fault_server.py` and resolves once it accepts connections. */
export async function startFaultServer() {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.fault_server'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const { value: port } = await lines.next();
  if (!port) {
    const [exitCode] = await exitPromise;
    throw new Error(`dev.fault_server exited with code ${exitCode} before printing its port`);
  }
  let lastReply;

  function sendCommand(command) {
    child.stdin.write(`${command}\n`);
    lastReply = lines.next();
    return lastReply;
  }

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    killWorker: () => sendCommand('kill'),
    expireTokens: () => sendCommand('expire'),
    waitForCommands: () => lastReply,
    async stop() {
      child.stdin.end();
      await exitPromise;
    },
  };
}
