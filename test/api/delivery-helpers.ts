import type { EventType, RouteInput } from "@sillwatch/contract";
import type { HomeFixture, TestUser } from "../harness";

/** Returns the mail that `user` got, apart from codes and invites, once the queue has drained. */
export async function getNoticeMails({ server }: HomeFixture, user: TestUser) {
  await server.waitForJobs();
  return server.mailbox
    .getMessagesTo(user.email)
    .filter(({ links }) => !links.some((link) => link.includes("code=")));
}

export async function getPushTypes({ server }: HomeFixture, user: TestUser) {
  await server.waitForJobs();
  return server.push.getPayloadsFor(user.id).map(({ type }) => type);
}

/** Returns who was notified of the newest event of `type`. */
export async function getDeliveries({ server, home, owner }: HomeFixture, type: EventType) {
  await server.waitForJobs();
  const [event] = await home.getEvents(type);
  return (await owner.call("GET /alerts/:alertId", { alertId: event.id })).deliveries;
}

export function setPreferences(
  { homeId }: HomeFixture,
  user: TestUser,
  switches: RouteInput<"PATCH /homes/:homeId/preferences">,
) {
  return user.call("PATCH /homes/:homeId/preferences", { homeId, ...switches });
}

export function removeMember({ owner, homeId }: HomeFixture, member: TestUser) {
  return owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: member.id });
}
