import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FailedState } from "@/components/failed-state";
import { Spinner } from "@/design-system";
import type { Resource } from "@/screens/hooks/use-resource";
import { useRefresh } from "@/screens/shell/use-refresh";

/** The loading or failed state of a resource that has no data. */
export function ResourceFallback({ resource }: { resource: Resource<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh(resource);
  if (!resource.failure) return <Spinner size="large" label={t("common.loading")} />;
  return <FailedState failure={resource.failure} isRetrying={refreshing} onRetry={onRefresh} />;
}
