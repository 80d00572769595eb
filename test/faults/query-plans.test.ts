import { expect, onTestFinished, test } from "vitest";
import { readCommandQueues } from "../../server/infrastructure/postgres/queries/gateway-link";
import { updateLastSeenTimes } from "../../server/infrastructure/postgres/queries/heartbeats";
import { readRecipients } from "../../server/infrastructure/postgres/queries/recipients";
import { createHome, createMigratedDatabase, startTestServer } from "../harness";
import { createImpact, createIsolatedWriter } from "./isolated-writer";

function listScannedTables(node) {
  const isFullScan = /^(Seq|Index|Index Only) Scan$/.test(node["Node Type"]) && !node["Index Cond"];
  const tables = (node.Plans ?? []).flatMap(listScannedTables);
  return isFullScan ? [node["Relation Name"], ...tables] : tables;
}

/** Returns the tables that each prepared statement of the pool's one connection reads whole. */
async function listScannedTablesByStatement(pool) {
  const { rows } = await pool.query(
    "select name, cardinality(parameter_types) as count from pg_prepared_statements",
  );
  return Promise.all(
    rows.map(async ({ name, count }) => {
      const nulls = Array(count).fill("null");
      const result = await pool.query(`explain (format json) execute "${name}"(${nulls})`);
      return { name, tables: listScannedTables(result.rows[0]["QUERY PLAN"][0].Plan) };
    }),
  );
}

// A connection keeps the plans that it made while the service had one home.
test.each(["select 1", "vacuum analyze"])(
  "the gateway link plans only lookups by key on tiny tables, after %j",
  async (preparation) => {
    const database = await createMigratedDatabase();
    onTestFinished(() => database.drop());
    const fixture = await createHome(await startTestServer({ database }));
    await fixture.home.arm();
    await database.query(preparation);
    const { pool, commitBatch } = createIsolatedWriter(fixture.server);

    await commitBatch(createImpact(fixture));
    await Promise.all(
      [updateLastSeenTimes, readRecipients, readCommandQueues].map((runQuery) =>
        runQuery(pool, []),
      ),
    );

    const statements = await listScannedTablesByStatement(pool);
    expect(statements).toMatchObject(Array(5).fill({ name: expect.any(String), tables: [] }));
  },
);
