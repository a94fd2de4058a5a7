// `npm run dev`: starts the server stack, then Metro. When either exits, the other is stopped.
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
// The start of the last line that server/dev/stack prints at start-up.
const STACK_READY_PREFIX = 'API ready';

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  isStopping = true;
  children.forEach(child => child.kill());
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', exitCode => {
    if (!isStopping) {
      process.exitCode = exitCode ?? 1;
      stopChildren();
    }
  });
}

function startStack(onReady: () => void): void {
  const stack = spawn(PYTHON_PATH, ['-m', 'dev.stack'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  superviseChild(stack);
  createInterface({ input: stack.stdout }).on('line', line => {
    console.log(line);
    if (line.startsWith(STACK_READY_PREFIX) && !isStopping) {
      onReady();
    }
  });
}

function startMetro(): void {
  // Expo prints the QR code only to a terminal, so its output is inherited instead of piped.
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  superviseChild(metro);
}

if (!existsSync(PYTHON_PATH)) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}
startStack(startMetro);
