import type { PathConfigMap } from "@react-navigation/native";
import { Stack } from "@/app/stack";
import { CreateHomeScreen } from "@/screens/create-home-screen";
import { EntryRecordsScreen } from "@/screens/entry-records-screen";
import { HomeLocationScreen } from "@/screens/home-location-screen";
import type { RootParams } from "@/screens/navigation/params";
import { WatchOverScreen } from "@/screens/watch-over-screen";
import { WeatherScreen } from "@/screens/weather-screen";

export const RECORDS_PATHS: PathConfigMap<RootParams> = {
  CreateHome: "create-home",
  HomeLocation: "homes/:homeId/location",
  EntryRecords: "homes/:homeId/entry-records",
  WatchOver: "homes/:homeId/sensors/:sensorId/watch-over",
  Weather: "homes/:homeId/weather",
};

export const recordsScreens = (
  <Stack.Group>
    <Stack.Screen name="CreateHome" component={CreateHomeScreen} />
    <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
    <Stack.Screen name="EntryRecords" component={EntryRecordsScreen} />
    <Stack.Screen name="WatchOver" component={WatchOverScreen} />
    <Stack.Screen name="Weather" component={WeatherScreen} />
  </Stack.Group>
);
