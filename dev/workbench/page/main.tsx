import { createRoot } from "react-dom/client";
import { PALETTES, type Palette, TONES } from "../../../mobile/design-system/tokens";
import { Workbench } from "./workbench";
import "./base.css";
import "./components.css";

const themeCss = `
  :root { ${toCssVariables(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${toCssVariables(PALETTES.dark)} } }`;

createRoot(document.getElementById("root") as HTMLElement).render(
  <>
    <style>{themeCss}</style>
    <Workbench />
  </>,
);

function toCssVariables({ fill, edge, ...colors }: Palette): string {
  return [
    ...Object.entries(colors).map(([name, color]) => `--${name}: ${color};`),
    ...TONES.map((tone) => `--${tone}-fill: ${fill[tone]}; --${tone}-edge: ${edge[tone]};`),
  ].join(" ");
}
