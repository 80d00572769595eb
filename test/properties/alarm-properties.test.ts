import { DEFAULTS, SECOND_MS } from "@sillwatch/contract";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { armHome } from "../../server/domain/home/arming";
import { silenceSiren } from "../../server/domain/home/siren";
import { toHome, toSensor } from "../../server/domain/views/home-view";
import { GATEWAY_SERIAL, HomeSimulation, OWNER, SENSOR_SERIALS } from "./HomeSimulation";
import { listDetectionOutcomes, runScenario, scenario } from "./scenarios";

const PARAMETERS = { seed: 20260302, numRuns: 300 };
const MINIMUM_SAMPLE_COUNT = 10;

/** Also fails if the scenarios produced too few detections that satisfy `predicate`. */
function checkDetections(predicate, assertOutcome) {
  let sampleCount = 0;
  const property = fc.property(scenario, (input) => {
    const outcomes = listDetectionOutcomes(input);
    for (const outcome of outcomes.filter(predicate)) {
      sampleCount += 1;
      assertOutcome(outcome, outcomes);
    }
  });
  fc.assert(property, PARAMETERS);
  expect(sampleCount).toBeGreaterThan(MINIMUM_SAMPLE_COUNT);
}

function checkFinalState(assertSimulation) {
  const property = fc.property(scenario, (input) => {
    assertSimulation(runScenario(input).simulation);
  });
  fc.assert(property, PARAMETERS);
}

const isEntry = ({ kind, type, wasArmed, wasInExitDelay }) =>
  kind === "entryDoor" && wasArmed && !wasInExitDelay && ["open", "vibration"].includes(type);

describe("under any order of arming, delays, repeats, clock errors and lost acknowledgements", () => {
  it("stores every detection exactly once, at its true time", () => {
    checkDetections(
      () => true,
      ({ eventCount }) => expect(eventCount).toBe(1),
    );
  });

  it("alerts exactly once for a window's detection while armed", () => {
    checkDetections(
      ({ kind, type, wasArmed }) => kind === "window" && type !== "close" && wasArmed,
      (outcome) => expect(outcome).toMatchObject({ isAlarm: true, noticeCount: 1 }),
    );
  });

  it.each([
    ["a detection while disarmed", ({ wasArmed }) => !wasArmed],
    ["a watch-over sensor", ({ kind }) => kind === "watchOver"],
    [
      "an entry door in the exit delay",
      ({ kind, wasInExitDelay }) => kind === "entryDoor" && wasInExitDelay,
    ],
    [
      "an entry that was disarmed in time",
      (outcome) => isEntry(outcome) && outcome.wasDisarmedInTime,
    ],
  ])("never alerts for %s", (_description, predicate) => {
    checkDetections(predicate, (outcome) =>
      expect(outcome).toMatchObject({ isAlarm: false, noticeCount: 0 }),
    );
  });

  it("alerts for an entry that was not disarmed in time, or for the one whose delay it joined", () => {
    checkDetections(
      (outcome) => isEntry(outcome) && !outcome.wasDisarmedInTime,
      ({ time }, outcomes) => {
        const delayStart = time - DEFAULTS.entryDelaySeconds * SECOND_MS;
        const entries = outcomes.filter(
          (other) => isEntry(other) && other.time > delayStart && other.time <= time,
        );
        expect(entries).toContainEqual(expect.objectContaining({ isAlarm: true, noticeCount: 1 }));
      },
    );
  });

  it("leaves the gateway in the server's arm state", () => {
    checkFinalState(({ state, firmware }) => {
      const armState = firmware.getState().arming ? "armed" : "disarmed";
      expect(toHome(state)).toMatchObject({ armState, armPending: false });
    });
  });

  it("leaves the gateway with the server's sensor settings", () => {
    checkFinalState(({ state, firmware }) => {
      for (const sensor of state.sensors) {
        const { sensitivity, watchOver, entryDoor } =
          firmware.getState().pairedSensors[sensor.serial];
        expect(toSensor(state, sensor)).toMatchObject({
          sensitivity,
          appliedSensitivity: sensitivity,
          watchOver,
          entryDoor,
          pending: false,
        });
      }
    });
  });

  it("can always silence the gateway's siren", () => {
    checkFinalState((simulation) => {
      simulation.decide((decision) => silenceSiren(decision, OWNER));
      simulation.synchronize();
      expect(simulation.firmware.getState().sirenUntil).toBeNull();
    });
  });
});

it("alarms for an armed impact whatever its optional fields hold", () => {
  const value = fc.jsonValue({ maxDepth: 1 });
  const fields = fc.record({ ts: value, level: value, battery: value, rssi: value, id: value });
  const property = fc.property(fields, (optionalFields) => {
    const simulation = new HomeSimulation(0);
    simulation.decide((decision) => armHome(decision, OWNER));

    simulation.postMessages([
      { serial: GATEWAY_SERIAL, sensor: SENSOR_SERIALS.window, type: "impact", ...optionalFields },
    ]);

    expect(simulation.state.home.sirenAlertId).not.toBeNull();
  });
  fc.assert(property, PARAMETERS);
});
