const STALL_MS = 250;

// Preloaded into a server process. SIGUSR2 starts or stops stalling each turn of its event loop.
let timer = null;
process.on("SIGUSR2", () => {
  clearInterval(timer);
  timer = timer ? null : setInterval(stallEventLoop, 1);
});

function stallEventLoop() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, STALL_MS);
}
