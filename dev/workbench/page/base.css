@font-face {
  font-family: Archivo;
  font-weight: 400;
  src: url("@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf");
}
@font-face {
  font-family: Archivo;
  font-weight: 700;
  src: url("@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf");
}
@font-face {
  font-family: Archivo;
  font-weight: 800;
  src: url("@expo-google-fonts/archivo/800ExtraBold/Archivo_800ExtraBold.ttf");
}
@font-face {
  font-family: "Space Mono";
  font-weight: 400;
  src: url("@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf");
}
@font-face {
  font-family: "Space Mono";
  font-weight: 700;
  src: url("@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  background: var(--page);
  color: var(--text);
  color-scheme: light dark;
  font-family: Archivo, sans-serif;
  font-size: 15px;
  line-height: 1.4;
}

main {
  display: grid;
  gap: 10px;
  max-width: 1400px;
  margin: auto;
  padding: 18px;
}

h1 {
  font-size: 26px;
  font-weight: 800;
  letter-spacing: -0.6px;
}

h3 {
  font-size: 16px;
}

a,
button {
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button,
summary {
  cursor: pointer;
}

pre,
dt,
.mono {
  font-family: "Space Mono", monospace;
  font-size: 12px;
}

pre {
  margin: 8px 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

dd,
.code {
  font-family: "Space Mono", monospace;
  font-size: 15px;
  font-weight: 700;
  user-select: all;
}

.muted {
  color: var(--muted);
}

.label {
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.label.muted {
  margin: 12px 2px 8px;
}

.figure {
  font-size: 26px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.6px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.spread {
  justify-content: space-between;
}
