export const DELIVERY_MIGRATION = "";
