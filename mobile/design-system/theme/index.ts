export * from "@/design-system/theme/background-context";
export * from "@/design-system/theme/content-color";
export * from "@/design-system/theme/ThemeProvider";
export * from "@/design-system/theme/use-themed-styles";
