export const account = {
  title: "Account",
  displayName: "Display name",
  editName: "Change display name",
  confirmed: "E-mail confirmed",
  confirmEmail: "Confirm your e-mail address",
  password: {
    change: "Change password",
    set: "Set a password",
    current: "Current password",
    currentHint: "Forgot it? Sign out, then choose “Forgot password?”.",
    new: "New password",
    heading: "Choose a new password",
    message: "Saving it signs you out on your other devices, so sign in there again to get alerts.",
    clearedMessage:
      "This address had not been confirmed before, so we ended its old password to keep your account safe. Set a new one, or keep signing in by e-mail.",
    submit: "Save password",
    skip: "Not now",
    saved: "Password saved",
  },
  theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
  language: {
    title: "Language",
    system: "System",
    en: "English",
    ja: "日本語",
    hint: "Also the language of your pushes and e-mail.",
  },
  access: "Access",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "This device will get no alerts until you sign in again. Your homes stay as they are, armed or not.",
  },
  signOutEverywhere: {
    action: "Sign out everywhere",
    title: "Sign out everywhere?",
    message:
      "Every phone and browser is signed out, this one too. None gets a push until you sign in on it again.",
  },
  delete: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "You leave every home and get no more alerts. History will show you as “Former member”. This can't be undone.",
    blockedTitle: "Delete your homes first",
    blockedMessage:
      "A home can't be left without its owner. Delete each of these in its Settings, then come back.",
  },
  about: {
    version: "Sillwatch {{version}}",
    placeCredit: "Place names are from GeoNames, licensed under CC BY 4.0.",
    placeSource: "GeoNames",
    placeLicense: "CC BY 4.0",
  },
};
