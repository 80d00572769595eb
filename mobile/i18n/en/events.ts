import { EVENT_NAMES } from "@sillwatch/contract";

export const events = {
  types: EVENT_NAMES.en,
  activityUnknown: "Activity unknown",
  alarm: "alarm",
  byYou: "By you",
  byUser: "By {{name}}",
  delayed: "reported late",
  reviewed: "reviewed",
  battery: "{{percent}}%",
  offlineFor: "After {{duration}} offline",
  noHeartbeat: "No contact for {{duration}}",
  quietFor: "for {{count}} h",
  equipmentUnreachable: "equipment unreachable",
  pausedThrough: "through {{date}}",
};
