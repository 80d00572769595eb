// The web app uses no gesture handler, and importing the library would bundle Reanimated.
export { Fragment as GestureRoot } from "react";
