import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const PATIENCE_MS = 120_000;

/** Answers the first truthy answer of `check`. */
export async function until(check) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const answer = await check();
    if (answer) return answer;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${check}`);
}

const running = new Set();
process.on('exit', () => running.forEach(child => child.kill('SIGKILL')));

/** `cca-capture` as its own process, with only these settings. `cli` may be an installed one. */
export function startCommand(args, env, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], { env });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([status]) => {
    running.delete(child);
    return { status, output };
  });

  return {
    pid: child.pid,
    ended,
    output: () => output,
    printed: pattern =>
      until(() => {
        const match = pattern.exec(output);
        if (match || running.has(child)) return match;
        throw new Error(`cca-capture ${args.join(' ')} ended:\n${output}`);
      }),
    /** Resolves with {status, output} once the process has ended. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Runs a command to its end. A server that starts although it should refuse is killed. */
export async function runCommand(args, env, cli) {
  const command = startCommand(args, env, cli);
  command.printed(/listening at|demo is running/).then(
    () => command.stop('SIGKILL'),
    () => {},
  );
  return command.ended;
}

export async function startDemo(env, cli) {
  const demo = startCommand(['demo'], { PORT: '0', ...env }, cli);
  const [, url] = await demo.printed(/API +(\S+)\n[^]*admin@/);
  return { ...demo, url };
}
