import { normalizeText, type Place, type RouteInput } from "@sillwatch/contract";
import { useState } from "react";
import { Keyboard } from "react-native";
import { getFailureText } from "@/components/failure-view";
import { usePorts } from "@/composition/PortsProvider";
import { formatPlaceName } from "@/domain/places";
import type { TextRef } from "@/i18n/keys";
import { usePlaceLookup } from "@/screens/home-form/use-place-lookup";
import type { WriteForm } from "@/screens/hooks/use-write-form";

export type HomeFormValues = RouteInput<"POST /homes">;

type SearchResult = "matched" | "noMatch" | "failed";

export type PlacePicker = {
  /** The matches that await the user's confirmation. */
  candidates: Place[];
  pendingTask: "search" | "locate" | null;
  problem: TextRef | string | null;
  /** True when the typed place has neither a position nor a finished search. */
  needsSearch(): boolean;
  searchArea(): Promise<SearchResult>;
  locateDevice(): Promise<void>;
  selectPlace(place: Place): void;
  dismissCandidates(): void;
  clearPosition(): void;
};

/** Fills the `area`, `lat`, `lon` and `timezone` of `form` from a typed place or the device. */
export function usePlacePicker(form: WriteForm<HomeFormValues>): PlacePicker {
  const { locator } = usePorts();
  const lookup = usePlaceLookup();
  const [candidates, setCandidates] = useState<Place[]>([]);
  const [pendingTask, setPendingTask] = useState<PlacePicker["pendingTask"]>(null);
  const [problem, setProblem] = useState<PlacePicker["problem"]>(null);
  const [searchedArea, setSearchedArea] = useState("");
  const getArea = (): string => normalizeText(form.getValues("area") ?? "");

  async function runTask<Result>(
    task: PlacePicker["pendingTask"],
    run: () => Promise<Result>,
  ): Promise<Result> {
    Keyboard.dismiss();
    setProblem(null);
    setPendingTask(task);
    return run().finally(() => setPendingTask(null));
  }

  async function searchArea(): Promise<SearchResult> {
    const area = getArea();
    const outcome = await lookup.findByText(area);
    if (outcome.kind !== "accepted") {
      setProblem(getFailureText(outcome));
      return "failed";
    }
    setSearchedArea(area);
    setCandidates(outcome.data);
    if (outcome.data.length > 0) return "matched";
    setProblem({ key: "homes.place.noMatch" });
    return "noMatch";
  }

  async function locateDevice(): Promise<void> {
    const result = await locator.getCurrentPosition();
    if (result.status !== "found") return setProblem({ key: `homes.place.${result.status}` });
    const outcome = await lookup.findByPosition(result.position);
    if (outcome.kind !== "accepted") return setProblem(getFailureText(outcome));
    const [place] = outcome.data;
    if (place) selectPlace(place);
  }

  function selectPlace(place: Place): void {
    const options = { shouldDirty: true };
    form.setValue("area", formatPlaceName(place), options);
    form.setValue("lat", place.lat, options);
    form.setValue("lon", place.lon, options);
    form.setValue("timezone", place.timezone, options);
    form.clearErrors(["area", "timezone"]);
    setCandidates([]);
  }

  function clearPosition(): void {
    form.setValue("lat", null);
    form.setValue("lon", null);
    setSearchedArea("");
    setProblem(null);
  }

  return {
    candidates,
    pendingTask,
    problem,
    needsSearch: () => form.getValues("lat") === null && getArea() !== searchedArea,
    searchArea: () => runTask("search", searchArea),
    locateDevice: () => runTask("locate", locateDevice),
    selectPlace,
    dismissCandidates: () => setCandidates([]),
    clearPosition,
  };
}
