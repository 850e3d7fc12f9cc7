/** The handler of a control that a scenario only displays. */
export function ignoreEvent(): void {}
