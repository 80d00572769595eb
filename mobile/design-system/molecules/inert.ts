/** Android and iOS detach a covered screen, so its controls cannot take the focus. */
export function getInertProps(_isInert: boolean): object {
  return {};
}
