// A phone keeps an app's storage, and keeps it from its users.

export const forgetsUsers = () => false;

export const findStorageRisk = async () => null;
