const TESTS = "(^|/)__tests__/";
const PACKAGES = "(^|/)node_modules/";

/** The layers that each layer may import, beside itself. */
const MOBILE_LAYERS = {
  i18n: [],
  domain: [],
  infrastructure: ["domain", "i18n"],
  store: ["domain"],
  composition: ["i18n", "domain", "infrastructure", "store"],
  "design-system": ["assets"],
  components: ["i18n", "domain", "design-system"],
  screens: ["i18n", "domain", "store", "composition", "design-system", "components"],
  app: ["screens", "composition", "design-system"],
};

const SERVER_LAYERS = {
  domain: [],
  i18n: ["domain"],
  infrastructure: ["domain", "i18n"],
  services: ["domain", "i18n", "infrastructure"],
  api: ["domain", "i18n", "infrastructure", "services"],
  composition: ["domain", "i18n", "infrastructure", "services", "api"],
  admin: ["domain", "infrastructure", "services", "composition"],
};

/** The network clients and device APIs, which only adapters may import. */
const ADAPTER_PACKAGES = [
  "axios",
  "socket.io-client",
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "react-native-simple-toast",
  "expo-(clipboard|file-system|haptics|linking|localization|location|notifications|secure-store|sharing|splash-screen)",
];

function forbidImport(name, from, to) {
  return { name, severity: "error", from, to };
}

function createLayerRules(workspace, layers) {
  return Object.entries(layers).map(([layer, allowedLayers]) =>
    forbidImport(
      `${workspace}-${layer}-layer`,
      { path: `^${workspace}/${layer}/`, pathNot: TESTS },
      {
        path: `^${workspace}/`,
        pathNot: [`^${workspace}/(${[layer, ...allowedLayers].join("|")})/`, PACKAGES],
      },
    ),
  );
}

export default {
  forbidden: [
    forbidImport("no-cycles", {}, { circular: true }),
    forbidImport("no-unresolved-imports", {}, { couldNotResolve: true }),
    forbidImport(
      "no-dev-code-in-production",
      { path: "^(contract|mobile|server)/", pathNot: TESTS },
      { path: ["^(dev|test|bench)/", TESTS] },
    ),
    forbidImport(
      "workspaces-share-only-contract",
      { path: "^(contract|mobile|server)/" },
      { path: "^(mobile|server)/", pathNot: "^$1/" },
    ),
    forbidImport(
      "no-packages-in-domain",
      { path: "^(mobile|server)/domain/", pathNot: TESTS },
      { pathNot: "^(contract|mobile|server)/(?!node_modules/)" },
    ),
    forbidImport(
      "no-contract-in-design-system",
      { path: "^mobile/design-system/", pathNot: TESTS },
      { path: "^contract/" },
    ),
    forbidImport(
      "device-packages-only-in-infrastructure",
      { path: "^mobile/", pathNot: ["^mobile/infrastructure/", TESTS] },
      { path: ADAPTER_PACKAGES.map((name) => `node_modules/${name}/`) },
    ),
    ...createLayerRules("mobile", MOBILE_LAYERS),
    ...createLayerRules("server", SERVER_LAYERS),
  ],
  options: {
    doNotFollow: { path: PACKAGES },
    exclude: { path: "^[^/]+/(dist|android|ios|\\.expo)/" },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: ".dependency-cruiser.aliases.js" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["module", "main", "types"],
    },
  },
};
