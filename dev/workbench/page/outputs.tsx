import type { ReactElement } from "react";
import { buildTapPath } from "../../stand-ins/push-protocol";
import type { Snapshot } from "../protocol";
import { NewTabLink, Section } from "./controls";
import { formatTime } from "./format";

/** Lists what the server sent to phones, mailboxes and gateway speakers. */
export function Outputs({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const announcements = snapshot.gateways
    .flatMap(({ state, homeName }) =>
      state.announcements.map((announcement, index) => ({
        ...announcement,
        key: `${state.serial}-${index}`,
        speaker: homeName ?? state.serial,
      })),
    )
    .sort((left, right) => right.spokenAt - left.spokenAt);

  return (
    <div className="outputs">
      <Section title="Pushes" emptyText="No push yet. Arm the home, then strike a sensor.">
        {snapshot.pushes.map(({ index, payload, recipients }) => (
          <NewTabLink
            key={index}
            href={`${snapshot.serverUrl}${buildTapPath(payload)}`}
            className={payload.urgent ? "card entry red" : "card entry"}
          >
            <strong>{payload.title}</strong>
            <span>{payload.body}</span>
            <span className="mono muted">To {recipients.join(", ")} · opens the app</span>
          </NewTabLink>
        ))}
      </Section>

      <Section title="Mailbox" emptyText="No mail yet. Sign-in codes and invites arrive here.">
        {snapshot.mails.map(({ index, subject, to, text, links }) => (
          <details key={index} className="card entry">
            <summary>
              <strong>{subject}</strong>
              <span className="mono muted">To {to.join(", ")}</span>
            </summary>
            <pre>{text.trim()}</pre>
            <div className="row">
              {links[0] && (
                <NewTabLink href={links[0]} className="button primary">
                  Open its link
                </NewTabLink>
              )}
              <NewTabLink href={`/mail/${index}`} className="button">
                View as HTML
              </NewTabLink>
            </div>
          </details>
        ))}
      </Section>

      <Section title="Spoken announcements" emptyText="Nothing spoken yet. Issue a warning.">
        {announcements.map(({ key, text, language, speaker, spokenAt }) => (
          <p key={key} className="card entry">
            <q lang={language}>{text}</q>
            <span className="mono muted">
              {speaker} · {formatTime(spokenAt)}
            </span>
          </p>
        ))}
      </Section>
    </div>
  );
}
