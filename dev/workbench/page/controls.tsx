import type { ReactElement, ReactNode } from "react";

type ButtonProps = { label: string; onClick: () => void; isPrimary?: boolean; disabled?: boolean };

export function Button({ label, isPrimary, ...buttonProps }: ButtonProps): ReactElement {
  return (
    <button type="button" className={isPrimary ? "button primary" : "button"} {...buttonProps}>
      {label}
    </button>
  );
}

type SwitchProps = { label: string; isOn: boolean; onToggle: () => void };

export function Switch({ label, isOn, onToggle }: SwitchProps): ReactElement {
  return (
    <button type="button" role="switch" aria-checked={isOn} className="switch" onClick={onToggle}>
      <span className="switch-track" />
      {label}
    </button>
  );
}

type LinkProps = { href: string; className?: string; children: ReactNode };

export function NewTabLink(props: LinkProps): ReactElement {
  return <a target="_blank" rel="noreferrer" {...props} />;
}

type SectionProps = { title: string; emptyText?: string; children: ReactNode[] };

/** Shows `emptyText` while it has no children. */
export function Section({ title, emptyText, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2 className="label muted">{title}</h2>
      <div className="cards">
        {children.length > 0 ? children : <p className="card striped">{emptyText}</p>}
      </div>
    </section>
  );
}
