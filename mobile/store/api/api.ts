import { createApi } from "@reduxjs/toolkit/query/react";
import { baseQuery } from "@/store/api/base-query";

/** A tag's id is the home's, except that `Activity` takes the sensor's. */
export const TAG_TYPES = [
  "User",
  "Homes",
  "Dashboard",
  "Alert",
  "History",
  "EntryRecords",
  "Members",
  "Preferences",
  "Activity",
] as const;

export type TagType = (typeof TAG_TYPES)[number];
export type Tag = { type: TagType; id?: string };

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // By default one slow call, such as an export, would delay every refetch.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});
