import type { ReactElement, ReactNode } from "react";
import { Frame } from "@/design-system";
import type { Resource } from "@/screens/hooks/use-resource";
import { ResourceFallback } from "@/screens/shell/resource-fallback";
import { ScreenHeader, type ScreenHeaderProps } from "@/screens/shell/screen-header";
import { useRefresh } from "@/screens/shell/use-refresh";

/** A function is called only once the resource has data. */
type Slot<Data> = ReactNode | ((data: Data) => ReactNode);

type ScreenShellProps<Data> = ScreenHeaderProps & {
  resource?: Resource<Data>;
  /** Pinned below the title, also while the resource loads. */
  header?: ReactNode;
  footer?: Slot<Data>;
  children?: Slot<Data>;
};

/** Owns a screen's frame and, given a `resource`, its loading, failed and offline states. */
export function ScreenShell<Data>({
  resource,
  header,
  footer,
  children,
  ...headerProps
}: ScreenShellProps<Data>): ReactElement {
  const refreshProps = useRefresh(resource);
  const data = resource?.data;
  const isWaiting = resource !== undefined && data === undefined;

  function renderSlot(slot: Slot<Data>): ReactNode {
    if (typeof slot !== "function") return slot;
    return data === undefined ? null : slot(data);
  }

  return (
    <Frame
      header={
        <>
          <ScreenHeader resource={resource} {...headerProps} />
          {header}
        </>
      }
      footer={isWaiting ? null : renderSlot(footer)}
      hasTabBar={headerProps.placement === "tab"}
      {...(resource && refreshProps)}
    >
      {isWaiting ? <ResourceFallback resource={resource} /> : renderSlot(children)}
    </Frame>
  );
}
