import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import getPort from "get-port";
import { startMetro } from "./environment/metro";
import { TEST_LOGINS } from "./environment/sample-home";
import { type DevEnvironment, startEnvironment } from "./environment/start-environment";

/** A free port replaces one that is taken. */
const PREFERRED_PORTS = { app: 4000, workbench: 4001, metro: 8081 };

const stopSignal = new Promise<void>((resolve) => {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
});

try {
  await runDevEnvironment();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

async function runDevEnvironment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
  const lanAddress = values.lan ? findLanAddress() : undefined;
  const metroPort = await getPort({ port: PREFERRED_PORTS.metro });
  const environment = await startEnvironment({
    webAppUrl: `http://localhost:${metroPort}`,
    appPort: await getPort({ port: PREFERRED_PORTS.app }),
    workbenchPort: await getPort({ port: PREFERRED_PORTS.workbench }),
    lanAddress,
  });

  const metro = startMetro({ port: metroPort, serverUrl: environment.serverUrl, lan: values.lan });
  try {
    const isReady = await Promise.race([metro.ready, stopSignal]);
    if (isReady) printAddresses(environment, lanAddress && `http://${lanAddress}:${metroPort}`);
    const exitCode = await Promise.race([stopSignal, metro.exited]);
    if (exitCode) throw new Error(`Metro exited with code ${exitCode}.`);
  } finally {
    await Promise.all([metro.stop(), environment.close()]);
  }
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

function printAddresses(environment: DevEnvironment, metroLanUrl: string | undefined): void {
  const phoneHint = metroLanUrl
    ? `${metroLanUrl} in a development build, or the app's address in a browser`
    : "npm run dev -- --lan";
  const logins = TEST_LOGINS.map(
    ({ displayName, email, password }) =>
      `  ${displayName.padEnd(11)}${email.padEnd(20)}${password}`,
  );
  console.log(`
Sillwatch is running. The app's first load waits for Metro to bundle it.

  App        ${environment.appUrl}
  Workbench  ${environment.workbenchUrl}
  Server     ${environment.serverUrl}
  Phone      ${phoneHint}

Test logins
${logins.join("\n")}

Arm the home in the app, then strike the balcony window in the workbench. Ctrl-C stops everything.
`);
}
