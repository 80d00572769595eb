import { LANGUAGES } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, SegmentedControl, Text } from "@/design-system";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged, selectPreferences } from "@/store/slices/preferences-slice";

const THEME_OPTIONS = ["system", "light", "dark"] as const;
const LANGUAGE_OPTIONS = ["system", ...LANGUAGES] as const;

export function AppearanceCards(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <>
      <Card title={t("account.theme.title")}>
        <SegmentedControl
          label={t("account.theme.title")}
          options={THEME_OPTIONS.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
          value={preferences.theme}
          onValueChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </Card>
      <Card title={t("account.language.title")}>
        <SegmentedControl
          label={t("account.language.title")}
          options={LANGUAGE_OPTIONS.map((value) => ({
            value,
            label: t(`account.language.${value}`),
          }))}
          value={preferences.language}
          onValueChange={(language) => dispatch(preferencesChanged({ language }))}
        />
        <Text variant="caption" color="muted">
          {t("account.language.hint")}
        </Text>
      </Card>
    </>
  );
}
