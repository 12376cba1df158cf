import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

function readCommandOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const uid = Number(readCommandOutput('id', '-u', 'postgres'));
  return { uid, gid: Number(readCommandOutput('id', '-g', 'postgres')) };
}

/** A PostgreSQL cluster in a temporary directory, on loopback. */
export class ScratchCluster {
  readonly databaseUrl: string;
  private readonly binDirectory =
    process.env.PG_BINDIR || readCommandOutput('pg_config', '--bindir');
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'regnal-cluster-'));
  private readonly owner = getClusterOwner();
  private isRunning = false;

  constructor(private readonly port: number) {
    this.databaseUrl = `postgresql://regnal@127.0.0.1:${port}/regnal`;
    if (this.owner) chownSync(this.directory, this.owner.uid, this.owner.gid);
  }

  initialize(): Promise<void> {
    return this.runPgCtl('init', '--options=--username=regnal --auth=trust --encoding=UTF8');
  }

  async start(): Promise<void> {
    await this.runPgCtl('start', `--options=-p ${this.port} -h 127.0.0.1 -k ''`);
    this.isRunning = true;
  }

  /** Stops with no checkpoint, so that the next start runs crash recovery. */
  async crash(): Promise<void> {
    await this.runPgCtl('stop', '--mode=immediate');
    this.isRunning = false;
  }

  async delete(): Promise<void> {
    if (this.isRunning) await this.crash();
    rmSync(this.directory, { recursive: true });
  }

  private async runPgCtl(...args: string[]): Promise<void> {
    await promisify(execFile)(
      path.join(this.binDirectory, 'pg_ctl'),
      ['--pgdata=data', '--log=log', '--timeout=180', ...args],
      { cwd: this.directory, ...this.owner },
    );
  }
}
