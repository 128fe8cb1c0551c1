// A phone gives no chance to ask.
export const askBeforeClosing = () => () => {};
