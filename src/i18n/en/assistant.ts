export const assistant = {
  title: 'Assistant',
  remaining_one: '{{count}} question left today',
  remaining_other: '{{count}} questions left today',
  thinking: 'Looking at your figures…',
  disclaimer: 'AI can make mistakes. Check a figure in the app before you act on it.',
  empty: { title: 'Ask about your numbers', message: 'Answers come from your own costs, prices and sales.' },
  starters: {
    profit: 'How much will I make this month?',
    losses: 'Which items lose money?',
    losses_home: 'Which products lose money?',
    losses_service: 'Which services lose money?',
    costs: 'Which price rises cost me most?',
    improve: 'What should I change first?',
  },
  composer: {
    label: 'Your question',
    placeholder: 'Ask a question',
    send: 'Send',
    tooLong: 'Shorten the question to {{maxLength}} characters or fewer.',
  },
  clear: {
    label: 'Clear the chat',
    title: 'Clear this chat?',
    message: 'Its questions and answers are removed from this phone.',
    confirm: 'Clear',
  },
  consent: {
    title: 'Share with an AI service?',
    intro: 'The camera and the assistant use {{provider}}, an outside AI service. It receives only this:',
    photos: {
      title: 'Photos you choose to read',
      message: 'To turn them into rows. Our server deletes each photo once it is read.',
    },
    questions: {
      title: 'Your questions and your figures',
      message:
        'To answer you: the recent chat, and a summary of your names, costs, prices, sales and profit.',
    },
    control: {
      title: 'Nothing until you ask',
      message: 'Your email address is never sent. You can withdraw this in Settings at any time.',
    },
    allow: 'Allow',
    decline: 'Not now',
  },
  settings: {
    title: 'Camera reading and assistant',
    label: 'Share with the AI service',
    granted: 'Allowed on {{date}}',
    notGranted: 'No photo or question is sent',
    signedOut: 'Sign in to turn this on',
  },
  blockers: {
    offline: {
      title: 'Needs connection',
      scan: 'Photos are read online. All your costing still works without a connection.',
      assistant: 'The assistant answers online. All your costing still works without a connection.',
    },
    signedOut: {
      title: 'Sign in first',
      scan: 'Reading invoices, price lists and sales reports needs an account and a subscription.',
      assistant: 'Asking about your numbers needs an account and a subscription.',
      action: 'Sign in',
    },
    quota: {
      title: 'That is all for today',
      scan: 'You have used today’s {{quota}} photo readings. They renew at midnight.',
      assistant: 'You have used today’s {{quota}} questions. They renew at midnight.',
    },
    noConsent: {
      title: 'Your permission is needed',
      scan: 'An AI service reads the photos. Nothing is sent to it until you allow it.',
      assistant: 'An AI service writes the answers. Nothing is sent to it until you allow it.',
      action: 'See what is shared',
    },
  },
  failures: {
    connection: {
      title: 'The connection was lost',
      message: 'Check it and try again. A retry is not counted twice.',
    },
    server: {
      title: 'Our server had a problem',
      message: 'Try again in a moment. A retry is not counted twice.',
    },
    storage: {
      title: 'The phone’s storage failed',
      message: 'Free some space on the phone and try again.',
    },
    provider: {
      title: 'The AI service did not answer',
      message: 'Try again in a moment. This did not count toward today’s limit.',
    },
    unreadable: {
      title: 'Could not read this photo',
      message: 'Get closer, use more light and keep the page flat. This did not count toward today’s limit.',
    },
    photo: { title: 'Could not use this photo', message: 'It is damaged or no longer on this phone.' },
    notConfigured: {
      title: 'Not available right now',
      message: 'No AI service is set up for Maksab yet. Everything else works as usual.',
    },
    quota: {
      title: 'That is all for today',
      message: 'You have reached today’s limit. It renews at midnight.',
    },
    attempts: { title: 'Too many tries today', message: 'You can try again after midnight.' },
    access: { title: 'Check your account', message: 'This needs sign-in and a subscription. See Settings.' },
    consent: {
      title: 'Your permission is needed',
      message: 'Allow sharing with the AI service in Settings, then try again.',
    },
  },
};
