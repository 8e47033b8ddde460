export const billing = {
  pro: 'Maksab Pro',
  locked: { action: 'See plans', badge: 'Part of Maksab Pro' },
  topics: {
    general: {
      title: 'See every way to earn more',
      message: 'Cost everything you sell, and let your own figures show what to change.',
    },
    addItems: {
      title: 'Cost your whole menu',
      title_home: 'Cost all your products',
      title_service: 'Cost all your services',
      message:
        'The free plan holds {{itemLimit}} items, prep recipes included. Archive one, or add any number with Pro.',
      message_home:
        'The free plan holds {{itemLimit}} products, base recipes included. Archive one, or add any number with Pro.',
      message_service:
        'The free plan holds {{itemLimit}} services, mixes included. Archive one, or add any number with Pro.',
    },
    addChannels: {
      title: 'Compare every place you sell',
      title_service: 'Price every size and level',
      message: 'The free plan holds two channels. With Pro, add any number, each with its own prices.',
      message_service:
        'The free plan holds two categories. With Pro, add any number, each with its own prices.',
    },
    month: {
      title: 'Open any month',
      message:
        'The free plan covers the current month. With Pro you can review, correct and close the others. They stay saved either way.',
    },
    breakEven: {
      title: 'Know your break-even',
      message: 'See how much you need to sell each month and each day to cover your fixed costs.',
    },
    simulation: {
      title: 'Be ready for a price rise',
      message: 'Raise your suppliers’ prices on a slider, and see what would start to sell at a loss.',
    },
    suggestions: {
      title: 'See every way to earn more',
      message:
        'Get all the price changes, offers and bundles that your figures point to, ranked by the profit they could add.',
    },
    quadrants: {
      title: 'Find what earns its place',
      message: 'Sort what you sell by demand and profit, and see what to keep, promote, reprice or rethink.',
    },
    radar: {
      title: 'Catch supplier price rises',
      message: 'See which prices have moved, and what each change costs you in a month.',
    },
    buyingList: {
      title: 'Buy only what you need',
      message: 'Turn your expected sales into a list of packs to buy, with its total cost.',
    },
    trend: {
      title: 'Follow your profit over time',
      message: 'Compare the net profit of the months that you have closed.',
    },
    scan: {
      title: 'Update prices from a photo',
      message:
        'Photograph an invoice, price list or sales report, then check the rows and save. Up to {{aiLimit}} photos a day.',
    },
    assistant: {
      title: 'Ask about your own figures',
      message:
        'Ask in your own words, and get an answer from your costs and sales. Up to {{aiLimit}} questions a day.',
    },
  },
  benefits: {
    unlimited: 'Unlimited items and channels',
    unlimited_home: 'Unlimited products and channels',
    unlimited_service: 'Unlimited services and categories',
    months: 'All your months, and the profit trend',
    planning: 'Break-even and price-rise simulation',
    decisions: 'Every idea and offer, the price radar and the buying list',
    ai: '{{aiLimit}} questions and {{aiLimit}} photo readings a day',
  },
  plans: {
    label: 'Plans',
    monthly: 'Monthly',
    yearly: 'Yearly',
    period: { monthly: 'every month', yearly: 'every year' },
    billed: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
    saving: 'Save {{percent}}',
    trial_one: '{{count}} day free, then {{billed}}',
    trial_other: '{{count}} days free, then {{billed}}',
    noTrial: '{{billed}}, starting today',
    loading: 'Getting the prices',
  },
  paywall: {
    startTrial: 'Start the free trial',
    subscribe: 'Subscribe',
    signIn: 'Sign in to subscribe',
    signInToCheck: 'Already have Pro? Sign in',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
    renewalTerms:
      'Your store account is charged the price shown, and the subscription renews by itself each period. To stop it, cancel in the store at least a day before the period or the free trial ends. Nothing you entered is deleted when it ends.',
    continueFree: 'Continue on the free plan',
    active: 'Maksab Pro is active',
  },
  notices: {
    unavailable: {
      title: 'Subscriptions are not on sale here',
      message:
        'This copy of Maksab cannot buy from the store. The free plan keeps working, and an account that has Pro opens it here too.',
    },
    offline: { title: 'Needs a connection', message: 'Connect to the internet to see the prices.' },
    failed: { title: 'Could not get the prices', message: 'Check the connection and try again.' },
    unverified: {
      title: 'Confirming your purchase',
      message:
        'The store has your order, so do not buy again. Pro opens by itself as soon as we can confirm it.',
    },
  },
  outcomes: {
    pending: {
      title: 'Waiting for the store',
      message: 'The purchase needs an approval or a payment first. Once that is done, choose “Restore” here.',
    },
    failed: {
      title: 'The store could not finish',
      message: 'Your plan has not changed. Check the connection and your payment method, then try again.',
    },
    unavailable: {
      title: 'The store is not available',
      message: 'Purchases cannot be made on this phone at the moment. Your plan has not changed.',
    },
    notFound: {
      title: 'Nothing to restore',
      message:
        'This store account has no Maksab subscription. If you used another one, switch to it and try again.',
    },
    expired: { title: 'That subscription has ended', message: 'Choose a plan to open Pro again.' },
    otherAccount: {
      title: 'This purchase belongs to another account',
      message: 'Sign in with the email that you used when you subscribed.',
    },
    trialUsed: {
      title: 'This account has had its free trial',
      message: 'Cancel the new subscription in the store, or restore it here after its first payment.',
    },
    invalidEvidence: {
      title: 'The store did not confirm the purchase',
      message: 'Your plan has not changed. If you were charged, try “Restore” or ask the store for a refund.',
    },
  },
  settings: {
    section: 'Subscription',
    free: 'Free plan',
    freeLimits: '{{itemLimit}} items and two channels',
    freeLimits_home: '{{itemLimit}} products and two channels',
    freeLimits_service: '{{itemLimit}} services and two categories',
    ended: 'Pro ended on {{date}}. Everything you entered is still here.',
    plan: { monthly: 'Maksab Pro, monthly', yearly: 'Maksab Pro, yearly' },
    trialEnds: 'Free trial ends on {{date}}',
    renews: 'Renews on {{date}} unless cancelled',
    grantEnds: 'Active until {{date}}',
    awaitingRenewal: 'The period ended on {{date}}. Connect to the internet to check the renewal.',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in the store',
  },
  links: { terms: 'Terms of use', privacy: 'Privacy policy', failed: 'The page could not be opened.' },
  trial: {
    channelName: 'Subscription reminders',
    reminderTitle: 'Your free trial ends tomorrow',
    message:
      'It ends on {{date}} at {{time}}. The paid subscription then starts, unless you have cancelled it.',
    endingTitle: 'Your free trial ends within a day',
    title: 'Your free trial ends on {{date}}',
    noPermission: 'Notifications are off, so we cannot remind you the day before.',
    allow: 'Turn on notifications',
  },
};
