export const enLog = {
  crash: {
    title: 'Something went wrong',
    hint: 'Your data is safe. Everything that you saved is still on this phone, unexported changes too.',
    restart: 'Restart',
  },
  log: {
    title: 'Failure log',
    intro:
      'This stays on the phone unless you share it. It holds no names, prices or passwords.',
    empty: 'Nothing has failed',
    emptyHint: 'If something does, you can share its cause from here.',
    times: '{{count}} times',
    share: 'Share log',
    shareTitle: 'Horse Trainer failure log',
    notShared: 'The log could not be shared. Try again.',
  },
  stage: {
    render: 'Showing a screen',
    uncaught: 'Unexpected error',
    signIn: 'Signing in',
    password: 'Changing a password',
    keychain: 'Keeping a login',
    save: 'Saving',
    read: 'Reading',
    peek: 'Checking the office’s snapshot',
    import: 'Import',
    export: 'Export',
    note: 'Sending a note',
    media: 'Photo, video or audio',
    prices: 'Fetching prices',
    share: 'Sharing this log',
  },
};
