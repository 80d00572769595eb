import type { ReactElement } from "react";
import { ListFrame, type ListFrameProps } from "@/design-system";
import type { Resource } from "@/screens/hooks/use-resource";
import { ResourceFallback } from "@/screens/shell/resource-fallback";
import { ScreenHeader, type ScreenHeaderProps } from "@/screens/shell/screen-header";
import { useRefresh } from "@/screens/shell/use-refresh";

type ListScreenShellProps<Item> = ScreenHeaderProps &
  ListFrameProps<Item> & { resource: Resource<unknown>; emptyState?: ReactElement };

/** `ScreenShell` for a virtualised list. `header` is pinned below the title, for filters. */
export function ListScreenShell<Item>({
  title,
  placement,
  action,
  timezone,
  resource,
  header,
  emptyState,
  ...listProps
}: ListScreenShellProps<Item>): ReactElement {
  const headerProps = { title, placement, action, timezone, resource };
  const isWaiting = resource.data === undefined;
  return (
    <ListFrame
      header={
        <>
          <ScreenHeader {...headerProps} />
          {header}
        </>
      }
      hasTabBar={placement === "tab"}
      ListEmptyComponent={isWaiting ? <ResourceFallback resource={resource} /> : emptyState}
      {...useRefresh(resource)}
      {...listProps}
    />
  );
}
