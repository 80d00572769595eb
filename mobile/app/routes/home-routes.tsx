import type { PathConfigMap } from "@react-navigation/native";
import { Stack } from "@/app/stack";
import { AddGatewayScreen } from "@/screens/add-gateway-screen";
import { AddSensorScreen } from "@/screens/add-sensor-screen";
import { AlertDetailScreen } from "@/screens/alert-detail-screen";
import type { RootParams } from "@/screens/navigation/params";
import { SensorDetailScreen } from "@/screens/sensor-detail-screen";
import { WalkTestScreen } from "@/screens/walk-test-screen";

export const HOME_PATHS: PathConfigMap<RootParams> = {
  AddGateway: "homes/:homeId/add-gateway",
  AddSensor: "homes/:homeId/add-sensor",
  SensorDetail: "homes/:homeId/sensors/:sensorId",
  AlertDetail: "alerts/:alertId",
  WalkTest: "homes/:homeId/walk-test",
};

export const homeScreens = (
  <Stack.Group>
    <Stack.Screen name="AddGateway" component={AddGatewayScreen} />
    <Stack.Screen name="AddSensor" component={AddSensorScreen} />
    <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="WalkTest" component={WalkTestScreen} />
  </Stack.Group>
);
