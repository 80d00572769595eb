/** An inactive tab stays in the document, where Tab would otherwise reach its controls. */
export function getInertProps(isInert: boolean): object {
  return { inert: isInert };
}
