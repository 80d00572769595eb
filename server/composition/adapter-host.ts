import type { AdapterHost } from "../domain/ports/Adapters";
import type { Database } from "../infrastructure/postgres/database";

export function createAdapterHost(_database: Database): AdapterHost {
  return { pushTokensOf: async () => [], forgetPushToken: async () => {} };
}
