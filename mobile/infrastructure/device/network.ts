import NetInfo from "@react-native-community/netinfo";
import type { Network } from "@/domain/ports/Network";

export function createNetwork(serverUrl: string): Network {
  // The default probe targets a third party, and native reachability ignores our server.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    onChange(listener): () => void {
      let wasReachable = true;
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable !== "boolean" || isInternetReachable === wasReachable)
          return;
        wasReachable = isInternetReachable;
        listener(isInternetReachable);
      });
    },
  };
}
