export * from "@/design-system/atoms";
export { useFontScale } from "@/design-system/font-scale";
export * from "@/design-system/fonts";
export { KeyboardProvider } from "@/design-system/keyboard";
export * from "@/design-system/layout";
export * from "@/design-system/molecules";
export * from "@/design-system/theme";
export * from "@/design-system/tokens";
export type { TextVariant } from "@/design-system/typography";
