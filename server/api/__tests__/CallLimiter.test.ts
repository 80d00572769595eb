import { expect, it } from "vitest";
import { CallLimitError, CallLimiter } from "../CallLimiter";

it("keeps refusing a busy key while a large fleet calls", () => {
  const limiter = new CallLimiter({ now: () => 0 }, 1, "tooManyCalls");
  limiter.countCall("busy");

  for (let index = 0; index < 50_000; index += 1) {
    limiter.countCall(`gateway-${index}`);
    if (index % 9_000 === 0) expect(() => limiter.countCall("busy")).toThrow(CallLimitError);
  }
});
