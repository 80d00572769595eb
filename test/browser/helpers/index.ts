export * from "./alarms";
export * from "./clocks";
export * from "./csv";
export * from "./deliveries";
export * from "./locators";
export * from "./offline";
export * from "./sheets";
export * from "./sign-in";
