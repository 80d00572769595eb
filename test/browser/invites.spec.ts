import {
  createHome,
  expect,
  expectAccessible,
  readMailedCode,
  signUp,
  TEST_PASSWORD,
  test,
} from "../harness/browser";
import {
  confirmSheet,
  getButton,
  getField,
  getScreenTitle,
  readMailedLink,
  submitSignUp,
} from "./helpers";

const INVITED_EMAIL = "invited@example.com";

async function createHomeWithInvite(server) {
  const { homeId, owner } = await createHome(server);
  const invite = await owner.call("POST /invites", { homeId, email: INVITED_EMAIL });
  return { homeId, owner, invite };
}

async function submitInviteCode(page, code) {
  await getButton(page, "Enter invite code").click();
  await getField(page, "Invite code").fill(code);
  await getButton(page, "Join home").click();
}

test("Acceptance check 8: Invite flow", async ({ page, browser, server, openApp }) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}/members` });
  await getButton(page, "Invite by e-mail").click();
  await getField(page, "E-mail").fill(INVITED_EMAIL);
  await expectAccessible(page);
  await confirmSheet(page, "Send invitation");
  const code = await readMailedCode(server, INVITED_EMAIL);
  const memberPage = await browser.newPage();
  await openApp(await signUp(server, { displayName: "Member" }), { page: memberPage });

  await submitInviteCode(memberPage, code);
  await expect(getScreenTitle(memberPage, "Apartment")).toBeVisible();
  await expect(getButton(page, "Remove Member")).toBeVisible();

  await openApp(null, { page: memberPage });
  await submitInviteCode(memberPage, code);
  await expect(getField(memberPage, "Invite code")).toHaveAccessibleDescription("Already a member");
  await memberPage.close();
});

test("the invite link keeps its code through a sign-up", async ({ page, server }) => {
  await createHomeWithInvite(server);
  await page.goto(await readMailedLink(server, INVITED_EMAIL));
  await expect(page.getByRole("heading", { name: "You're invited to a home" })).toBeVisible();
  await expectAccessible(page);

  await submitSignUp(page, INVITED_EMAIL);
  await getButton(page, "Join home").click();

  await expect(getScreenTitle(page, "Apartment")).toBeVisible();
});

test("an unknown code is named at its field, and stays", async ({ page, server, openApp }) => {
  await openApp(await signUp(server));

  await submitInviteCode(page, "abcd-2345");

  await expect(page.getByRole("alert")).toHaveText(/^No invitation has this code/);
  await expect(getField(page, "Invite code")).toHaveValue("ABCD 2345");
  await expectAccessible(page);
});

test("a pending invitation's code can be copied", async ({ page, context, server, openApp }) => {
  const { homeId, owner, invite } = await createHomeWithInvite(server);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(owner, { path: `homes/${homeId}/members` });

  await getButton(page, "Copy code").click();

  await expect(page.getByText("Code copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(invite.code);
});

test("sharing an invitation hands its link to the share sheet", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner, invite } = await createHomeWithInvite(server);
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => sessionStorage.setItem("sharedText", text);
  });
  await openApp(owner, { path: `homes/${homeId}/members` });

  await getButton(page, "Share").click();

  await expect.poll(() => page.evaluate(() => sessionStorage.sharedText)).toContain(invite.link);
});

test("a revoked invitation no longer works", async ({ page, server, openApp }) => {
  const { homeId, owner, invite } = await createHomeWithInvite(server);
  await openApp(owner, { path: `homes/${homeId}/members` });
  await getButton(page, `Revoke the invitation to ${INVITED_EMAIL}`).click();
  await expectAccessible(page);

  await confirmSheet(page, "Revoke invitation");

  await expect(page.getByText(INVITED_EMAIL)).toBeHidden();
  const user = await signUp(server);
  const response = await user.request("POST /invites/accept", { code: invite.code });
  expect(response.body).toMatchObject({ code: "inviteRevoked" });
});

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" });

  test("a new user signs up and joins with a full-width code", async ({
    page,
    server,
    openApp,
  }) => {
    const { invite } = await createHomeWithInvite(server);
    const fullWidthOffset = "Ａ".charCodeAt(0) - "A".charCodeAt(0);
    const fullWidthCode = invite.code.replace(/./g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + fullWidthOffset),
    );
    await openApp(null, { path: "sign-up" });

    await getField(page, "メールアドレス").fill(INVITED_EMAIL);
    await getField(page, "パスワード").fill(TEST_PASSWORD);
    await getButton(page, "新規登録").click();
    await getButton(page, "招待コードを入力").click();
    await getField(page, "招待コード").fill(fullWidthCode);
    await getButton(page, "参加する").click();
    await page.getByRole("tab", { name: "メンバー" }).click();

    await expect(page.getByText("メンバー · あなた")).toBeVisible();
    await expectAccessible(page);
  });
});
