import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll } from '@jest/globals';

/** Runs the real server for the tests of one file, at the address in EXPO_PUBLIC_API_URL. */
export function setUpServer() {
  let serverProcess;
  let exitEvent;

  async function readReply() {
    const [reply] = await Promise.race([once(serverProcess, 'message'), exitEvent]);
    if (!serverProcess.connected) throw new Error('The server process exited before it replied');
    return reply.result;
  }

  beforeAll(async () => {
    serverProcess = fork(require.resolve('./server-process'), { execArgv: ['--import', 'tsx'] });
    exitEvent = once(serverProcess, 'exit');
    process.env.EXPO_PUBLIC_API_URL = await readReply();
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await exitEvent;
  });

  return {
    /** Runs one of the commands in server-process.ts. Await each before sending the next. */
    runCommand(command: string, argument?: unknown) {
      serverProcess.send({ command, argument });
      return readReply();
    },
  };
}
