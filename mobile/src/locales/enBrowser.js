export const enBrowser = {
  browser: {
    signOutTitle: 'Sign out of this browser?',
    signOutMessage:
      'Your login and the stable’s prices will be removed from it. Signing in again needs a signal.',
    changesStay_one:
      '1 unexported change is kept for whoever signs in next, with any rate in it.',
    changesStay_other:
      '{{count}} unexported changes are kept for whoever signs in next, with any rates in them.',
    removal: {
      running: 'Removing prices from this browser. Keep this page open.',
      done: 'The login and prices have been removed from this browser.',
      failed:
        'The prices could not be removed from this browser. Free some storage, then open the app again. Until then only an Admin can sign in.',
    },
    risk: {
      notKept:
        'This browser may erase unexported changes, and a private window always does. Add the app to your home screen, and export often.',
      needsSignal:
        'This browser cannot open the app without a signal. If this is a private window, use an ordinary one.',
    },
    obstacle: {
      otherTab: {
        title: 'The app is open in another tab',
        hint: 'Close that tab or window, and the app will go on here.',
      },
      insecure: {
        title: 'This address is not secure',
        hint: 'Browsers store the stable’s data only for an address that starts with https://. Ask whoever runs the relay for that address.',
      },
      unsupported: {
        title: 'This browser cannot store the data',
        hint: 'It lacks the file storage or WebAssembly that the app needs. Leave any private window or lockdown mode, update the browser, or use a recent Chrome or Firefox.',
      },
      blocked: {
        title: 'This browser blocks storage',
        hint: 'The app keeps the stable’s data in the browser. Use an ordinary window instead of a private one, and allow cookies and site data for this address.',
      },
      full: {
        title: 'There is no room for the data',
        hint: 'Free some storage on this device, then try again. Do not clear this site’s data, which holds any unexported changes.',
      },
      unopened: {
        title: 'The stored data did not open',
        hint: 'A page that has just closed may still be using it, or a part of the app did not download. Nothing was erased. Try again with a signal, or restart the browser.',
      },
    },
  },
};
