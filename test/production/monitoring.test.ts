import { expect, test } from "vitest";
import { readMailedCode, signIn, startTestServer, TEST_PASSWORD, waitUntil } from "../harness";
import { METRICS_TOKEN, startDeployment } from "../harness/process/deployment";

test("/healthz answers a browser on any origin", async () => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/healthz`, {
    headers: { origin: "http://localhost" },
  });

  expect(response.status).toBe(200);
  expect(response.headers.get("access-control-allow-origin")).toBe("*");
});

test("/metrics does not exist by default, even for loopback", async () => {
  const server = await startTestServer({ env: { TRUST_PROXY: "false" } });

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test("/metrics refuses every caller without METRICS_TOKEN", async () => {
  const client = (await startTestServer({ env: { METRICS_TOKEN } })).createClient();

  expect((await client.send("GET", "/metrics")).status).toBe(404);
  expect((await client.withToken("another-token").send("GET", "/metrics")).status).toBe(404);
});

test("/metrics reports pushes, unsent notices, sweeps and gateways", async () => {
  const [{ server, sensor }] = (await startDeployment(1)).homes;
  await sensor.strike();
  await server.waitForJobs();

  const { body } = await server.createClient().withToken(METRICS_TOKEN).send("GET", "/metrics");

  expect(body).toMatch(/^sillwatch_alarm_to_push_seconds_count [1-9]/m);
  expect(body).toMatch(/^sillwatch_oldest_unsent_notice_seconds\S* 0$/m);
  expect(body).toMatch(/^sillwatch_sweep_lag_seconds\{task="supervision"\} \d/m);
  expect(body).toMatch(/^sillwatch_gateways_online 1$/m);
});

test("/metrics still answers during a database outage", async () => {
  const { homes, databaseProxy } = await startDeployment(1);
  const client = homes[0].owner.withToken(METRICS_TOKEN);

  databaseProxy.startFault("refuse");
  await waitUntil(async () => (await client.send("GET", "/readyz")).status === 503);

  expect((await client.send("GET", "/metrics")).body).toMatch(/^sillwatch_database_up 0$/m);
});

test("the log of failing calls holds no token, code, password or connection string", async () => {
  const { server, homes, databaseProxy, adapters } = await startDeployment(1);
  const [{ server: setupServer, owner, gateway, sensor }] = homes;
  await owner.call("POST /auth/magic", { email: owner.email });
  const code = await readMailedCode(setupServer, owner.email);
  await owner.send("GET", `/app/magic?code=${code}`);
  const providerError = {
    message: "POST https://provider.example/?key=provider-key was refused",
    config: { headers: { authorization: "provider-header" } },
  };
  adapters.pushFault = { action: "throwError", value: providerError };
  adapters.weatherFault = adapters.pushFault;
  server.sendSignal("SIGUSR2");
  await sensor.strike();
  await waitUntil(() => server.output.includes("was refused"));
  await waitUntil(() => server.output.includes("push sender failed"));

  databaseProxy.startFault("refuse");
  await expect(signIn(setupServer, owner.email)).rejects.toThrow("503");
  await owner.request("POST /auth/magic", { email: owner.email, code });
  await owner.request("GET /me");
  await sensor.strike();
  await server.stop();

  expect(server.output).toContain("Database connection lost");
  const secrets = [owner.token, code, TEST_PASSWORD, gateway.credentials.secret, databaseProxy.url];
  for (const secret of [...secrets, "provider-key", "provider-header"]) {
    expect(server.output).not.toContain(secret);
  }
});
