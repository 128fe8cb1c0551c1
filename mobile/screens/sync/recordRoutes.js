/** The screen that opens each kind of exported record. */
export const RECORD_ROUTES = {
  horse: 'HorseDetail',
  owner: 'OwnerDetail',
  charge: 'ChargeEdit',
  note: 'NoteDetail',
};
