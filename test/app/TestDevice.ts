import { vi } from "vitest";
import { startRuntime } from "@/composition/start-runtime";
import { getFreshness } from "@/domain/freshness";
import { accountApi } from "@/store/api/account-api";
import { historyApi } from "@/store/api/history-api";
import { homesApi } from "@/store/api/homes-api";
import { createDashboard, createEvent, createHome, NOW_MS, USER } from "./fixtures";

export const HOME_ARGS = { homeId: "home-1" };

export const createAccepted = (data) => ({ kind: "accepted", data });

export const createRefused = (status, code) => ({
  kind: "refused",
  status,
  refusal: { code, message: code },
});

export const advanceTime = (durationMs = 1000) => vi.advanceTimersByTimeAsync(durationMs);

/** Returns a signed-in device with a live dashboard and history, on fake timers. */
export async function startSignedInDevice() {
  vi.useRealTimers().useFakeTimers({ now: NOW_MS });
  const device = new TestDevice();
  await device.launch();
  await device.signIn();
  device.openHome();
  await advanceTime();
  device.socket.onReady();
  await advanceTime();
  return device;
}

/** The app's store on scripted ports, for tests that control the order of responses and messages. */
export class TestDevice {
  isOnline = true;
  calls = [];
  storage = new Map();
  secureStorage = new Map();
  connection = { setHomeIds: vi.fn(), reconnect: vi.fn(), close: vi.fn() };
  push = {
    getPermission: async () => "granted",
    getToken: async () => ({ token: "push-token", platform: "ios" }),
    onTokenChange: () => () => {},
    revokeToken: vi.fn(async () => {}),
    dismissDelivered: vi.fn(async () => {}),
  };
  routes = {
    "POST /auth/login": () => createAccepted({ token: "token-1", user: USER }),
    "GET /me": () => createAccepted(USER),
    "PATCH /me": (args) => createAccepted({ ...USER, ...args }),
    "GET /homes": () => createAccepted({ homes: [createHome()] }),
    "GET /homes/:homeId": () => createAccepted(createDashboard()),
    "GET /homes/:homeId/events": () =>
      createAccepted({ events: [createEvent()], nextCursor: null }),
  };

  /** Starts a new process that shares only the storage with the previous one. */
  async launch() {
    vi.clearAllTimers();
    const { store, stateRestored } = startRuntime({
      api: { call: (request, caller) => this.call(request, caller) },
      realtime: {
        connect: (_token, handlers) => {
          this.socket = handlers;
          return this.connection;
        },
      },
      network: { onChange: () => () => {} },
      system: {
        getLocale: () => ({ language: "en", timezone: "Asia/Tokyo" }),
        onForegroundChange: (listener) => {
          this.setForeground = listener;
        },
      },
      push: this.push,
      storage: createStorage(this.storage),
      secureStorage: createStorage(this.secureStorage),
    });
    this.store = store;
    await stateRestored;
  }

  signIn() {
    return this.store.dispatch(accountApi.endpoints.signIn.initiate({ email: "", password: "" }));
  }

  openHome() {
    this.store.dispatch(homesApi.endpoints.getDashboard.initiate(HOME_ARGS));
    this.store.dispatch(historyApi.endpoints.getHistory.initiate(HOME_ARGS));
  }

  refetchDashboard() {
    const { getDashboard } = homesApi.endpoints;
    return this.store.dispatch(getDashboard.initiate(HOME_ARGS, { forceRefetch: true }));
  }

  /** Makes the next call of `route` wait, and returns the function that answers it. */
  deferResponse(route) {
    const handler = this.routes[route];
    let resolveResponse: (outcome: unknown) => void;
    this.routes[route] = () => {
      this.routes[route] = handler;
      return new Promise((resolve) => {
        resolveResponse = resolve;
      });
    };
    return (data) => resolveResponse(createAccepted(data));
  }

  getCalls(route) {
    return this.calls.filter((call) => call.route === route);
  }

  getDashboardQuery() {
    return homesApi.endpoints.getDashboard.select(HOME_ARGS)(this.store.getState());
  }

  getFreshness() {
    return getFreshness(this.getDashboardQuery(), this.store.getState().connection);
  }

  private async call({ route, args }, { token }) {
    if (!this.isOnline) return { kind: "neverSent" };
    this.calls.push({ route, args, token });
    return this.routes[route]?.(args) ?? createAccepted(null);
  }
}

function createStorage(items) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
