// Stands in for @react-native-documents/viewer.
export const viewDocument = jest.fn(async () => null);
