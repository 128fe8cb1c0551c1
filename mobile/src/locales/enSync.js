/** The words of the Import and Export screens. */
export const enSync = {
  transfer: {
    sending: 'Sending your changes…',
    resending: 'Sending earlier exports again…',
    downloading: 'Downloading…',
    saving: 'Checking and saving…',
    megabytes: '{{size}} MB',
  },
  import: {
    title: 'Import',
    start: 'Import now',
    intro:
      'Import copies the office’s horses, owners and charges to this phone, so that you can work without a signal.',
    officeSnapshot: 'Office snapshot',
    lastImport: 'Your last import',
    never: 'Never',
    checking: 'Checking…',
    unknown: 'Not reachable',
    notPublished: 'Not published yet',
    upToDate: 'This phone has the latest',
    behind: 'There are changes to import',
    more: 'and {{number}} more',
    failed: 'Import did not finish',
    safe: 'The phone’s copy and your changes are safe.',
    complete: 'Import complete',
    snapshotOf: 'Office snapshot of {{time}}',
    viewHorses: 'View horses',
    since: 'Since your last import',
    nothingChanged: 'No record has changed',
    added: '{{number}} new',
    changed: '{{number}} changed',
    removed: '{{number}} removed',
    warning_one:
      '{{what}} is not at the office yet. Importing replaces the phone’s copy.',
    warning_other:
      '{{what}} are not at the office yet. Importing replaces the phone’s copy.',
    exportFirst: 'Export first',
    discard: 'Discard changes',
    discardTitle: 'Discard for good?',
    discardConfirm: 'Discard and import',
    willGo: 'This will go, once the import has succeeded:',
    nothingGoes: 'Nothing will be discarded.',
    goneNew: '{{name}} (new)',
    goneEdits: 'Your edits to {{name}}',
    goneCharge_one: 'The charge for {{name}}: {{what}}',
    goneCharge_other: 'A batch of {{count}} charges: {{what}}',
    sealedTitle: 'An export has to be sent',
    sealedFirst:
      'An earlier export may already be at the office, so it cannot be discarded. It will be sent first.',
    sendAndImport: 'Send and import',
    sendAndDiscard: 'Send it, discard the rest',
    notesStay: 'Sent notes stay, and go with your next export.',
  },
  export: {
    title: 'Export',
    send: 'Send',
    nothing: 'Nothing to export',
    nothingHint:
      'New and changed horses, owners, charges and sent notes will wait here.',
    lastExport: 'Last export {{time}}.',
    unsettled:
      'An earlier export got no answer, so it may already be at the office. Its charges are locked until it has been sent again. Nothing will be doubled.',
    failed: 'Export did not finish',
    safe: 'Your changes are safe on this phone.',
    complete: 'Export complete',
    sent: '{{what}} went to the office.',
    moreSince:
      'The export went through. What is listed here came after it, and is still to send.',
    nothingNew: 'Nothing new went to the office.',
    change: '{{field}}: {{before}} → {{after}}',
    remarks: 'Please check',
    overwritten:
      '{{field}}: someone else had changed it to “{{lost}}”. Yours, “{{kept}}”, replaced it.',
    superseded:
      '{{field}}: “{{lost}}” was sent again, but someone has since made it “{{kept}}”, which stands.',
    remarksRead: 'Got it',
    waiting_one:
      '1 charge is kept for an Admin to export from this phone. It holds up nothing else.',
    waiting_other:
      '{{count}} charges are kept for an Admin to export from this phone. They hold up nothing else.',
  },
  resend: {
    title_one: '1 earlier export was sent again',
    title_other: '{{count}} earlier exports were sent again',
    why: '{{what}}, which the relay had lost when it was restored from a backup. Nothing is doubled.',
    setAside: 'Set aside',
    refused:
      'The relay lost this export in a restore, and refused it when it was sent again. An Admin’s next export or import tries once more.',
    remove: 'Stop trying',
    removeTitle: 'Give up this export?',
    removeMessage:
      'It will be gone from this phone. Enter again whatever the office does not have.',
    removed: 'Export removed',
  },
};
