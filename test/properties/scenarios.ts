import { DEFAULTS, DETECTION_TYPES, HOUR_MS, SECOND_MS } from "@sillwatch/contract";
import fc from "fast-check";
import { armHome, disarmHome } from "../../server/domain/home/arming";
import { changeSensorSettings } from "../../server/domain/home/sensor-settings";
import { silenceSiren } from "../../server/domain/home/siren";
import { HomeSimulation, OWNER, SENSOR_SERIALS } from "./HomeSimulation";

const TICK_MS = 10 * SECOND_MS;

const detectionAction = fc.record({
  name: fc.constant("detect"),
  kind: fc.constantFrom(...Object.keys(SENSOR_SERIALS)),
  type: fc.constantFrom(...DETECTION_TYPES),
  isSentAtOnce: fc.boolean(),
});

const action = fc.oneof(
  { weight: 4, arbitrary: detectionAction },
  { weight: 3, arbitrary: fc.record({ name: fc.constantFrom("arm", "arm", "disarm") }) },
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constantFrom("silence", "heartbeat", "poll", "dropAcknowledgements", "reboot"),
    }),
  },
  fc.record({ name: fc.constant("send"), isResponseLost: fc.boolean(), isReversed: fc.boolean() }),
  fc.record({ name: fc.constant("setSensitivity"), sensitivity: fc.integer({ min: 1, max: 5 }) }),
);

export const scenario = fc.record({
  // Half a tick off, because a late message whose wrong `ts` equals its arrival time counts as live.
  gatewayClockErrorMs: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -8_640, max: 8_640 }).map((tickCount) => (tickCount + 0.5) * TICK_MS),
  ),
  steps: fc.array(fc.record({ action, tickCount: fc.constantFrom(1, 1, 2, 3, 7, 400) }), {
    maxLength: 60,
    size: "max",
  }),
});

const ACTION_HANDLERS = {
  arm: (simulation) => simulation.decide((decision) => armHome(decision, OWNER)),
  disarm: (simulation) => simulation.decide((decision) => disarmHome(decision, OWNER)),
  silence: (simulation) => simulation.decide((decision) => silenceSiren(decision, OWNER)),
  heartbeat: (simulation) => simulation.sendHeartbeat(),
  poll: (simulation) => simulation.pollCommands(),
  dropAcknowledgements: (simulation) => simulation.dropAcknowledgements(),
  reboot: (simulation) => simulation.firmware.reboot(),
  send: (simulation, options) => simulation.sendBacklog(options),
  setSensitivity: (simulation, { sensitivity }) =>
    simulation.decide((decision) =>
      changeSensorSettings(decision, decision.state.sensors[0], { sensitivity }),
    ),
  detect(simulation, { kind, type, isSentAtOnce }) {
    simulation.detect(kind, type);
    if (isSentAtOnce) simulation.sendBacklog();
  },
};

/** Runs the steps, restores the link, and returns each action with the true time it happened. */
export function runScenario({ gatewayClockErrorMs, steps }) {
  const simulation = new HomeSimulation(gatewayClockErrorMs);
  const timeline = steps.map(({ action, tickCount }) => {
    simulation.now += tickCount * TICK_MS;
    ACTION_HANDLERS[action.name](simulation, action);
    return { ...action, time: simulation.now };
  });
  simulation.now += TICK_MS;
  simulation.synchronize();
  return { simulation, timeline };
}

/** Returns each detection's stored events and its true circumstances, from the timeline alone. */
export function listDetectionOutcomes(input) {
  // The stand-in forgets its sensors at a reboot, so it would report nothing until it polls.
  const steps = input.steps.filter(({ action }) => action.name !== "reboot");
  const { simulation, timeline } = runScenario({ ...input, steps });
  simulation.now += HOUR_MS;
  simulation.synchronize();

  let armedAt = null;
  return timeline.flatMap(({ name, kind, type, time }) => {
    if (name === "arm") armedAt ??= time;
    if (name === "disarm") armedAt = null;
    if (name !== "detect") return [];

    const entryDeadline = time + DEFAULTS.entryDelaySeconds * SECOND_MS;
    const isOwnEvent = (event) => event.type === type && event.occurredAt === time;
    const events = [...simulation.events.values()].filter(isOwnEvent);
    return {
      kind,
      type,
      time,
      wasArmed: armedAt !== null,
      wasInExitDelay: armedAt !== null && time < armedAt + DEFAULTS.exitDelaySeconds * SECOND_MS,
      wasDisarmedInTime: timeline.some(
        (step) => step.name === "disarm" && step.time > time && step.time < entryDeadline,
      ),
      eventCount: events.length,
      isAlarm: events.some(({ incidentId }) => incidentId !== null),
      noticeCount: simulation.notices.filter(({ event }) => isOwnEvent(event)).length,
    };
  });
}
