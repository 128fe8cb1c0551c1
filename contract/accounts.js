export const ROLES = ['admin', 'staff'];

// Serials and usernames ignore letter case and outer spaces.
export const canonicalSerial = serial => serial.trim().toUpperCase();
export const canonicalUsername = username =>
  username.trim().normalize('NFC').toLowerCase();
