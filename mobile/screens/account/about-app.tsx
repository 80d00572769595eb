import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePorts } from "@/composition/PortsProvider";
import { Button, Logo, layout, SPACING, Text } from "@/design-system";
import { useDeviceAction } from "@/screens/hooks/use-device-action";

const CREDIT_LINKS = [
  { name: "placeSource", url: "https://www.geonames.org/" },
  { name: "placeLicense", url: "https://creativecommons.org/licenses/by/4.0/" },
] as const;

export function AboutApp(): ReactElement {
  const { t } = useTranslation();
  const { system } = usePorts();
  const runDeviceAction = useDeviceAction();

  return (
    <View style={styles.about}>
      <Logo size={40} />
      <Text variant="monoBold">{t("account.about.version", { version: system.appVersion })}</Text>
      <Text variant="caption" color="muted" align="center">
        {t("account.about.placeCredit")}
      </Text>
      <View style={layout.wrap}>
        {CREDIT_LINKS.map(({ name, url }) => (
          <Button
            key={name}
            variant="link"
            label={t(`account.about.${name}`)}
            onPress={() => runDeviceAction(() => system.openUrl(url))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: "center", gap: SPACING.tight, paddingTop: SPACING.hero },
});
