import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {PROJECT_DIRECTORY} from './stackSettings';

export interface Command {
  name: string;
  executable: string;
  args: string[];
  directory?: string;
  environment?: Record<string, string>;
}

/** Child processes that share one log and stop together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor(private readonly writeLine: (line: string) => void) {}

  /** Runs `command` to its end. Rejects unless it exits with 0. */
  async run(command: Command): Promise<void> {
    const [exitCode] = await once(this.spawnChild(command), 'close');
    if (exitCode !== 0) {
      throw new Error(`${command.name} exited with code ${exitCode}`);
    }
  }

  /** Starts a long-running `command`. The group stops if it exits. */
  start(command: Command): ChildProcess {
    return this.spawnChild(command).on('exit', exitCode =>
      this.stop(1, `${command.name} exited with code ${exitCode}`),
    );
  }

  /** Stops every child, waits for them, and exits this process. */
  async stop(exitCode: number, reason?: string): Promise<void> {
    if (this.isStopping) {
      return;
    }
    this.isStopping = true;
    if (reason) {
      console.error(reason);
    }
    await Promise.all(
      [...this.children].map(child => {
        child.kill('SIGINT');
        return once(child, 'exit');
      }),
    );
    process.exit(exitCode);
  }

  private spawnChild(command: Command): ChildProcess {
    const child = spawn(command.executable, command.args, {
      cwd: command.directory ?? PROJECT_DIRECTORY,
      env: {...process.env, ...command.environment},
      stdio: ['ignore', 'pipe', 'pipe'],
      // Outside the terminal's process group, Ctrl-C reaches a child once, through `stop`.
      detached: true,
    });
    this.children.add(child);
    child.on('exit', () => this.children.delete(child));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => this.writeLine(`[${command.name}] ${line}`));
    }
    return child;
  }
}
