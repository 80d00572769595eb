import { hash, verify } from "@node-rs/argon2";

/** One of OWASP's argon2id configurations. argon2id is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** NFKC makes a password match whichever keyboard composed its accents or widths. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), ARGON2_OPTIONS);
}

/** Takes equally long for a null `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
