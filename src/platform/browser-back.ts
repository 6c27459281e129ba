/** A phone's Back goes through the navigator, which can already be stopped. */
export const catchBrowserBack: (here: string, onBack: () => void) => () => void = () => () =>
  undefined;
