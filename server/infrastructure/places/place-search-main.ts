// The entry point of the process that PlaceSearchProcess starts. It ends with its IPC channel.
import { Gazetteer, type PlaceQuery } from "./Gazetteer";

const gazetteer = new Gazetteer();

process.on("message", (query: PlaceQuery) => process.send?.(gazetteer.findPlaces(query)));
