import type { Decision } from "../../../domain/home/decision";
import type { StateChanges } from "../../../domain/home/state-changes";
import {
  listPollBroadcasts,
  listSocketBroadcasts,
} from "../../../domain/views/decision-broadcasts";
import type { StoredNotice } from "../../jobs/notice-outbox";
import { createPatch } from "./record-sql";
import type { WriteName, WriteRows } from "./write-statements";

/** `changes` is what `endDecision` returned. */
export type HomeDecision = { decision: Decision; changes: StateChanges; hasSubscribers: boolean };

/** `deletions` must run first, because a new device can take the serial of a removed one. */
export type DecisionRows = { deletions: WriteRows; writes: WriteRows };

/** Returns the rows that store the new state and every effect of the decisions. */
export function collectDecisionRows(homeDecisions: HomeDecision[]): DecisionRows {
  const rows: DecisionRows = { deletions: new Map(), writes: new Map() };
  for (const { decision, changes, hasSubscribers } of homeDecisions) {
    addStateRows(rows, decision, changes);
    for (const event of decision.newEvents) addRow(rows.writes, "insertEvents", event);
    for (const event of decision.escalatedEvents) addRow(rows.writes, "escalateEvents", event);
    for (const { event, channels } of decision.notices) {
      addRow(rows.writes, "insertOutboxEntry", { id: event.id, channels } satisfies StoredNotice);
    }

    const homeId = decision.state.home.id;
    const broadcasts = [
      ...listPollBroadcasts(decision, changes),
      ...(hasSubscribers ? listSocketBroadcasts(decision, changes) : []),
      ...decision.broadcasts,
    ];
    for (const broadcast of broadcasts) {
      addRow(rows.writes, "publishBroadcasts", { homeId, broadcast });
    }
  }
  return rows;
}

/** Any change writes the home's row, even with an empty patch, because snapshots rely on its version. */
export function isHomeRowWritten({ newEvents }: Decision, changes: StateChanges): boolean {
  const { home, gateway, sensors, removedGateway, removedSensors } = changes;
  const otherRowCount = sensors.length + removedSensors.length + newEvents.length;
  return home !== null || gateway !== null || removedGateway !== null || otherRowCount > 0;
}

function addStateRows(
  { deletions, writes }: DecisionRows,
  decision: Decision,
  changes: StateChanges,
): void {
  const { previousState, state } = decision;
  const { gateway, sensors, removedGateway, removedSensors } = changes;
  const homeId = state.home.id;
  if (isHomeRowWritten(decision, changes)) {
    addRow(writes, "updateHomes", { homeId, patch: createPatch(previousState.home, state.home) });
  }

  if (removedGateway) addRow(deletions, "deleteGateways", removedGateway);
  if (gateway && previousState.gateway?.id === gateway.id) {
    addRow(writes, "updateGateways", {
      homeId,
      patch: createPatch(previousState.gateway, gateway),
    });
  } else if (gateway) {
    addRow(writes, "insertGateways", gateway);
  }

  for (const sensor of removedSensors) addRow(deletions, "deleteSensors", sensor);
  for (const sensor of sensors) {
    const { id } = sensor;
    const previous = previousState.sensors.find((candidate) => candidate.id === id);
    if (previous)
      addRow(writes, "updateSensors", { homeId, id, patch: createPatch(previous, sensor) });
    else addRow(writes, "insertSensors", sensor);
  }
}

function addRow(writeRows: WriteRows, name: WriteName, row: object): void {
  const rows = writeRows.get(name);
  if (rows) rows.push(row);
  else writeRows.set(name, [row]);
}
