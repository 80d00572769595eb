import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import getPort from "get-port";
import { waitUntil } from "../wait";

/** Holds no .env, so a developer's own settings never reach a test. */
export const WORKING_DIRECTORY = fileURLToPath(new URL(".", import.meta.url));

/** Node's options in `npm start`. */
const START_OPTIONS = ["--enable-source-maps", "--max-semi-space-size=16"];

const START_TIMEOUT_MS = 40_000;

const DEFAULT_ENVIRONMENT = {
  MAIL_FROM: "Sillwatch <alerts@example.com>",
  PUBLIC_URL: "https://sillwatch.example",
  TRUST_PROXY: "true",
};

export type ServerProcessOptions = {
  /** Must hold DATABASE_URL and SMTP_URL. PORT defaults to a free one. */
  env: Record<string, string>;
  /** `build` runs what `npm start` runs, and needs `npm run build --workspace server` first. */
  entry?: "source" | "build";
  /** The file that `build` runs, in place of server/dist/main.js. */
  bundlePath?: string;
  nodeArguments?: string[];
};

export function getServerPath(path: string): string {
  return fileURLToPath(new URL(`../../../server/${path}`, import.meta.url));
}

/** Returns the variables that locate PostgreSQL and temporary files, and no setting of the server. */
export function getInheritedEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) => /^(PG\w+|PATH|HOME|TMPDIR)$/.test(name)),
  );
}

/** The production entry as a process of its own, on the real clock. */
export class ServerProcess {
  /** Standard output and standard error of every run so far. */
  output = "";
  private child: ChildProcess | undefined;
  private exited: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly options: ServerProcessOptions,
    private readonly port: string,
  ) {}

  /** Resolves once /readyz answers 200. Rejects with the output if the process exits first. */
  static async start(options: ServerProcessOptions): Promise<ServerProcess> {
    const port = options.env.PORT ?? String(await getPort({ host: "127.0.0.1" }));
    const server = new ServerProcess(options, port);
    await server.restart();
    return server;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Starts the process on the same port, after killing it if it runs. */
  async restart(): Promise<void> {
    await this.stop("SIGKILL");
    this.spawnChild();
    try {
      await this.waitUntilReady();
    } catch (error) {
      await this.stop("SIGKILL");
      throw error;
    }
  }

  /** Resolves with the exit code, which is null when the signal itself ended the process. */
  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    this.sendSignal(signal);
    await this.exited;
    return this.child?.exitCode ?? null;
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  async waitUntilReady(): Promise<void> {
    const isReady = async (): Promise<boolean> => {
      if (!this.isRunning) {
        await this.exited;
        throw new Error(`The server exited with code ${this.child?.exitCode}: ${this.output}`);
      }
      const response = await fetch(`${this.url}/readyz`, { method: "HEAD" }).catch(() => null);
      return response?.status === 200;
    };
    await waitUntil(isReady, `${this.url}/readyz to answer 200`, START_TIMEOUT_MS);
  }

  private spawnChild(): void {
    const { env, entry = "source", bundlePath, nodeArguments = [] } = this.options;
    const entryArguments =
      entry === "build"
        ? [...START_OPTIONS, bundlePath ?? getServerPath("dist/main.js")]
        : ["--import", "tsx", getServerPath("main.ts")];
    const child = spawn(process.execPath, [...nodeArguments, ...entryArguments], {
      cwd: WORKING_DIRECTORY,
      env: { ...getInheritedEnvironment(), ...DEFAULT_ENVIRONMENT, PORT: this.port, ...env },
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => {
        this.output += text;
      });
    }
    this.child = child;
    this.exited = once(child, "close");
  }
}
