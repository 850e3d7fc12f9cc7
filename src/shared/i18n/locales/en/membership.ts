export const membership = {
  card: {
    unnumbered: 'You’re next',
    number: '#{{memberNumber}}',
    label: 'Member card: {{headline}}',
  },
  offer: {
    overline: 'Membership',
    lapsedOverline: 'Ended {{date}}',
    title: 'Play past the limit',
    lapsedTitle: 'Lift the limit again',
  },
  benefits: {
    unlimited: {
      title: 'Unlimited new questions',
      message: 'Every subject, every day.',
    },
    limitRemoved: {
      title: 'Your daily limit is gone',
      message: 'Open as many new cards as you like.',
    },
    numberOffered: {
      title: 'A member number for good',
      message: 'Given in join order. It never changes.',
    },
    numberAssigned: {
      title: '#{{memberNumber}} is yours for good',
      message: 'Even if your membership ends.',
    },
    numberKept: {
      title: '#{{memberNumber}} is still yours',
      message: 'It stays when a membership ends.',
    },
  },
  plans: {
    label: 'Plan',
    bestValue: 'Best value',
    monthly: {
      name: 'Monthly',
      detail: 'Billed every month',
      period: '/ month',
      billedPrice: '{{price}} a month',
      buy: 'Buy monthly for {{price}}',
    },
    yearly: {
      name: 'Yearly',
      period: '/ year',
      billedPrice: '{{price}} a year',
      buy: 'Buy yearly for {{price}}',
    },
    renewal:
      'Renews automatically at {{billedPrice}} until you cancel in your store account.',
  },
  purchasing: 'Completing your purchase…',
  restore: 'Restore purchases',
  restoreShort: 'Restore',
  manage: 'Manage subscription',
  notices: {
    offline: {
      title: 'You’re offline',
      message: 'Reconnect to continue.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    failed: {title: 'The purchase didn’t go through'},
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Witmark membership.',
    },
    storeUnavailable: {
      title: 'The store isn’t available',
      message: 'Check your store account, or try later.',
    },
    receiptInvalid: {
      title: 'We couldn’t verify that purchase',
      message:
        'Try Restore purchases. If you were charged and it still fails, ask the store for a refund.',
    },
  },
  linked: {
    title: 'Linked to another account',
    message:
      'This phone’s subscription belongs to another Witmark account. Sign in to that one, or switch store accounts.',
  },
  unconfirmed: {
    title: 'Paid, not yet confirmed',
    message:
      'Your payment is safe. We’ll keep trying to switch your membership on, and you won’t be charged twice.',
    retry: 'Confirm now',
  },
  joined: {
    title: 'You’re in, {{displayName}}',
    returningTitle: 'Welcome back, {{displayName}}',
    message: 'You are Witmark’s {{ordinal}} member.',
    openFeed: 'Back to the feed',
  },
  active: {
    title: 'You’re a member',
    message:
      'Paid until {{date}}. If you turn off renewal, you stay a member until then.',
  },
} as const;
