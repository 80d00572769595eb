import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/domain/ports/Storage";

/** Browsers have no keychain; the same-origin policy is what protects local storage. */
export const secureStorage: KeyValueStorage = AsyncStorage;
