import type { IncomingMessage } from "node:http";
import proxyAddress from "@fastify/proxy-addr";
import ipaddr from "ipaddr.js";

/** Returns whether the proxy at `address`, `hopIndex` hops away, may name its own client. */
export type ProxyTrust = (address: string, hopIndex: number) => boolean;

/** Some proxies forward `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Parses TRUST_PROXY. `true` is one proxy: a client can forge the entries before that proxy's. */
export function parseProxyTrust(setting: string): ProxyTrust {
  if (setting === "false") return () => false;
  if (setting === "true") return (_, hopIndex) => hopIndex === 0;
  if (/^\d+$/.test(setting)) return (_, hopIndex) => hopIndex < Number(setting);
  return proxyAddress.compile(setting.split(",").map((range) => range.trim()));
}

/** Returns the client's IPv4 address, or its IPv6 /64, since one subscriber holds a whole /64. */
export function getClientNetwork(request: IncomingMessage, trustProxy: ProxyTrust): string {
  // A socket that is already closed has no address.
  const forwardedAddress: string | undefined = proxyAddress(request, trustProxy);
  const text = forwardedAddress?.replace(ADDRESS_WITH_PORT_PATTERN, "$1$2") ?? "";
  if (!ipaddr.isValid(text)) return "unknown";

  const address = ipaddr.process(text);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
