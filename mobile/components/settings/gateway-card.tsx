import type { Gateway, GatewayStatus } from "@sillwatch/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SERIAL_PATTERN } from "@/components/sensors/serial-pattern";
import {
  applyCodeMask,
  Badge,
  Card,
  type IconName,
  layout,
  Text,
  type Tone,
} from "@/design-system";

type GatewayCardProps = {
  gateway: Gateway;
  /** False when `gateway` is cached, so that its status may have changed. */
  isLive: boolean;
  lastSeenAge: string | null;
  children?: ReactNode;
};

const STATUS_BADGES: Record<GatewayStatus | "unknown", { icon: IconName; tone: Tone }> = {
  online: { icon: "check", tone: "quiet" },
  pairing: { icon: "sync", tone: "amber" },
  offline: { icon: "power-plug-off", tone: "red" },
  unknown: { icon: "help-circle", tone: "quiet" },
};

export function GatewayCard({
  gateway,
  isLive,
  lastSeenAge,
  children,
}: GatewayCardProps): ReactElement {
  const { t } = useTranslation();
  const status = isLive || gateway.status !== "online" ? gateway.status : "unknown";
  const details = [
    { name: "type", value: t(`devices.gateway.types.${gateway.type}`) },
    { name: "serial", value: applyCodeMask(gateway.serial, SERIAL_PATTERN).masked },
    { name: "firmware", value: gateway.firmware },
    { name: "lastSeen", value: lastSeenAge },
  ] as const;

  return (
    <Card
      striped={status === "offline"}
      title={t("settings.gateway.title")}
      trailing={<Badge label={t(`settings.gateway.status.${status}`)} {...STATUS_BADGES[status]} />}
    >
      {details.map(({ name, value }) => (
        <View accessible key={name} style={layout.spread}>
          <Text color="muted">{t(`settings.gateway.${name}`)}</Text>
          <Text selectable variant="monoBold" style={layout.shrink}>
            {value ?? t("settings.gateway.notReported")}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  );
}
