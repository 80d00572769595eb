import { WEB_APP_PATH } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { SKIP_MINUTES, type Snapshot } from "../protocol";
import { Button, NewTabLink } from "./controls";
import { formatDate, formatDuration, formatTime } from "./format";
import type { RunAction } from "./use-snapshot";

type OverviewProps = { snapshot: Snapshot; runAction: RunAction };

export function Overview({ snapshot, runAction }: OverviewProps): ReactElement {
  const { now, clockOffsetMs, isSkipping, activeWarning, logins, serverUrl } = snapshot;
  const appUrl = `${serverUrl}${WEB_APP_PATH}/`;

  return (
    <div className="cards">
      <section className="card" aria-label="Test logins">
        <h2 className="label">Test logins</h2>
        <div>
          {logins.map(({ email, password }) => (
            <p key={email} className="row spread">
              <span className="code">{email}</span>
              <span className="code">{password}</span>
            </p>
          ))}
        </div>
        <div className="row footer">
          <NewTabLink href={appUrl} className="button primary">
            Open the app
          </NewTabLink>
        </div>
      </section>

      <section className="card" aria-label="Clock">
        <div>
          <h2 className="label">Clock</h2>
          <p className="figure">{formatTime(now)}</p>
          <p className="mono muted">
            {formatDate(now)}
            {clockOffsetMs > 0 && ` · ${formatDuration(clockOffsetMs)} ahead`}
          </p>
        </div>
        <div className="row footer">
          {SKIP_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              label={minutes < 60 ? `Skip ${minutes} min` : `Skip ${minutes / 60} h`}
              disabled={isSkipping}
              onClick={() => runAction(`clock/${minutes}`)}
            />
          ))}
        </div>
      </section>

      <section className={activeWarning ? "card amber" : "card teal"} aria-label="Weather">
        <div>
          <h2 className="label">Weather</h2>
          <p className="figure">{activeWarning?.headline ?? "No warning"}</p>
          {activeWarning && (
            <p className="mono">Until {formatTime(Date.parse(activeWarning.expires))}</p>
          )}
        </div>
        <div className="row footer">
          <Button
            label={activeWarning ? "End the warning" : "Issue a heavy rain warning"}
            onClick={() => runAction(activeWarning ? "weather/endWarning" : "weather/issueWarning")}
          />
        </div>
      </section>
    </div>
  );
}
