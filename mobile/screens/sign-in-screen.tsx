import { signInSchema } from "@sillwatch/contract";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BrandHero, FeatureTiles } from "@/components/auth/brand-hero";
import { PromptLink } from "@/components/auth/prompt-link";
import { FormEmailField } from "@/components/form/form-email-field";
import { FormPasswordField } from "@/components/form/form-fields";
import { SubmitButton } from "@/components/form/submit-button";
import { Button, Frame, layout } from "@/design-system";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { useSignInMutation } from "@/store/api/account-api";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const [signIn] = useSignInMutation();
  const form = useWriteForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    write: signIn,
  });
  const { setValue } = form;
  const getEmail = (): string | undefined => form.getValues("email") || undefined;

  useEffect(() => {
    if (route.params?.email) setValue("email", route.params.email);
  }, [route.params, setValue]);

  return (
    <Frame>
      <View style={[layout.stack, styles.content]}>
        <BrandHero />
        <FeatureTiles />
        <FormEmailField
          control={form.control}
          name="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <View>
          <FormPasswordField
            control={form.control}
            name="password"
            label={t("auth.password")}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <View style={styles.forgotLink}>
            <Button
              variant="link"
              label={t("auth.forgotPassword")}
              onPress={() =>
                navigation.navigate("MagicCode", { email: getEmail(), reason: "passwordForgotten" })
              }
            />
          </View>
        </View>
        <SubmitButton label={t("auth.signIn")} form={form} />
        <Button
          variant="outline"
          label={t("auth.magic.request")}
          onPress={() => navigation.navigate("MagicCode", { email: getEmail() })}
        />
        <PromptLink
          prompt={t("auth.noAccount")}
          label={t("auth.signUp")}
          onPress={() => navigation.navigate("SignUp", { email: getEmail() })}
        />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  forgotLink: { alignItems: "flex-end" },
});
