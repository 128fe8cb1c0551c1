/** The words of the Import and Export screens. */
export const enSync = {
  transfer: {
    sending: 'Sending your changes…',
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
    goneCharge: 'The charge for {{name}}: {{what}}',
    sealedFirst:
      'An earlier export may already be at the office, so it cannot be discarded. It will be finished first.',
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
    alreadyThere: 'The office already had everything.',
    change: '{{field}}: {{before}} → {{after}}',
    showMore: 'Show more',
    remarks: 'Please check',
    overwritten:
      '{{field}}: someone else had changed it to “{{lost}}”. Yours, “{{kept}}”, replaced it.',
    remarksRead: 'Got it',
  },
};
