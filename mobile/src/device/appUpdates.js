// The stores update a phone's app.
export const watchForUpdate = () => () => {};
