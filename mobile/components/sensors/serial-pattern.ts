/** The grouping that is printed on the labels of gateways and sensors. */
export const SERIAL_PATTERN = "XXXX XXXX XXXX";
