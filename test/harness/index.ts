import { onTestFinished } from "vitest";
import { createHome, type HomeFixture, type HomeOptions } from "./homes";
import { TestServer, type TestServerOptions } from "./TestServer";

export * from "./backend";

/** Starts a server that is closed when the current test ends. */
export async function startTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await TestServer.start(options);
  onTestFinished(() => server.close());
  return server;
}

/** Starts a server for the current test and creates a home on it. */
export async function setUpHome(options?: HomeOptions): Promise<HomeFixture> {
  return createHome(await startTestServer(), options);
}
