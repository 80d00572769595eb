import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { RootParams } from "@/screens/navigation/params";

export const Stack = createNativeStackNavigator<RootParams>();
