export type DeliveryTables = unknown;
