/** What happened and what to do, by the code of a Failure. */
export const enFailures = {
  offline: 'No connection. Try again when you have a signal.',
  stalled:
    'Nothing arrived for 30 seconds. Find a better signal and try again.',
  cutShort: 'The relay’s answer was cut off or damaged on the way. Try again.',
  notRelay:
    'Something other than the relay answered, probably a Wi-Fi login page. Log in to the Wi-Fi or switch it off, then try again.',
  relayDown: 'The relay has a problem. Try again in a few minutes.',
  relayTooOld:
    'The relay is too old for this version of the app. Ask whoever runs it to upgrade it.',
  notPublished:
    'The office has not published any data yet. Ask it to load the lists at the desk, or to publish them from its program.',
  throttled: '{{reason}}',
  refused: 'The relay refused: {{reason}}',
  recordRefused: 'The relay refused a record. Correct it, then try again.',
  brokenSnapshot:
    'The office’s data is damaged. Ask the office to publish it again. {{reason}}',
  unauthorised: 'Your session has ended. Sign in again.',
  cancelled: 'It was cancelled.',
  busy: 'Another import or export is still running. Try again when it has finished.',
  pendingChanges:
    'A change was saved in the meantime, so nothing was replaced. Try again to export or discard it.',
  diskFull: 'This phone is out of storage. Free some space, then try again.',
  storage: 'The phone’s storage failed. Try again, or restart the app.',
  newerDatabase:
    'This data was saved by a newer version of the app. Update the app.',
  unexpected: 'Something went wrong. Try again.',

  wrongCredentials: 'Serial, username or password incorrect',
  noConnection: 'No connection',
  passwordInDoubt:
    'No answer came, so the password may have changed already. Tap Save again to make sure.',
  locked: 'Too many wrong tries. Try again in {{seconds}} s.',

  invalid: 'Some fields need correcting.',
  adminOnly: 'Only an Admin can do this.',
  notReversible: 'Only an exported charge can be reversed, and only once.',
  recordGone:
    'This record is no longer on the phone. An import may have removed it.',
  sealed:
    'This is in an export that may already have reached the office, so it is locked. Open Export and tap Send to finish that export.',
  exported:
    'This charge has been exported, so it cannot be changed. An Admin can reverse it.',
  horseInUse: 'This horse has charges or notes, so it cannot be removed.',
  ownerInUse:
    'This owner has or had a share in a horse, so they cannot be removed.',
  noteFixed:
    'Owners may have this note already, so it cannot be changed. A correction is a new note.',
  noteDiffers:
    'The relay has another version of this note. Tap Send again to send this one.',
  nobodyHasIt: 'No address took the note.',
  noRecipients:
    'None of the horse’s present owners is ticked and has an address. Edit the note to choose.',

  mediaTooLarge: 'That file is {{size}} MB. The limit is {{limit}} MB.',
  videoTooLong:
    'That video lasts {{seconds}} seconds. The limit is {{limit}} seconds.',
  audioTooLong:
    'That recording lasts {{seconds}} seconds. The limit is {{limit}} seconds.',
  mediaMissing:
    'A file of this note is missing. Attach it again, to this note or to a copy.',
  mediaUnreadable: 'That photo or video could not be read. Try another.',
  recordingFailed: 'The recording did not work. Try again.',
  videoUnplayable:
    'The video could not be opened. The phone may have no player for it.',
  playingFailed: 'The recording could not be played.',
};
