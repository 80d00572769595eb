/** The path under PUBLIC_URL where the server serves the web app. */
export const WEB_APP_PATH = "/app";

export type AppLinkTarget =
  | { screen: "magic"; email: string; code: string }
  | { screen: "verify"; code: string }
  | { screen: "invite"; code: string }
  | { screen: "alert"; alertId: string }
  | { screen: "home"; homeId: string };

/** Returns the address of a screen in the web app. Opening it has no side effect. */
export function buildAppLink(publicUrl: string, target: AppLinkTarget): string {
  return `${publicUrl.replace(/\/+$/, "")}${WEB_APP_PATH}/${buildPath(target)}`;
}

function buildPath(target: AppLinkTarget): string {
  switch (target.screen) {
    case "magic":
      return `magic?code=${target.code}&email=${encodeURIComponent(target.email)}`;
    case "verify":
    case "invite":
      return `${target.screen}?code=${target.code}`;
    case "alert":
      return `alerts/${target.alertId}`;
    case "home":
      return `homes/${target.homeId}`;
  }
}
