export type RecordsParams = {
  CreateHome: undefined;
  HomeLocation: { homeId: string };
  EntryRecords: { homeId: string };
  WatchOver: { homeId: string; sensorId: string };
  Weather: { homeId: string };
};
