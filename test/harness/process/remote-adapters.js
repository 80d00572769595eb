/** An ADAPTERS_MODULE whose adapters do what the test's AdapterBackend tells them. */
export default function createAdapters() {
  return {
    push: { send: (userIds, payload) => callBackend("/push", { userIds, payload }) },
    weather: {
      fetch: (position) => callBackend("/weather", position),
      watch(refreshNow) {
        process.on("SIGUSR2", refreshNow);
        return () => process.off("SIGUSR2", refreshNow);
      },
    },
  };
}

async function callBackend(path, body) {
  const response = await fetch(`${process.env.ADAPTER_BACKEND_URL}${path}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  const { action, value } = await response.json();
  if (action === "hang") return new Promise(() => {});
  if (action === "throwValue") throw value;
  if (action === "throwError") throw Object.assign(new Error(), value);
  if (action === "leakRejection") Promise.reject(new Error("The adapter awaits no result"));
  return value;
}
