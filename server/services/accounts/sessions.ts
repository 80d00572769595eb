import { RefusalError } from "../../domain/RefusalError";
import type { SessionUser } from "../access";
import type { ServiceContext } from "../context";

export async function authenticateToken(
  _context: ServiceContext,
  _token: string,
): Promise<SessionUser> {
  throw new RefusalError("notSignedIn");
}
