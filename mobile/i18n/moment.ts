import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range";

// The build covers five years on each side of its release, at 6% of the full data's size.
export { moment };
