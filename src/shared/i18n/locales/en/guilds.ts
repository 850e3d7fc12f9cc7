export const guilds = {
  title: 'Guilds',
  owner: 'Owner',
  you: 'You',
  youSuffix: '(you)',
  unnamedPlayer: 'New player',
  guildMemberCount_one: '{{count}} member',
  guildMemberCount_other: '{{count}} members',
  loadFailed: 'We couldn’t load this guild.',
  codeLabel: 'Guild code',
  stale: {
    offline: 'Offline. Reconnect for live updates.',
    failed: 'Couldn’t update. Tap to retry.',
  },
  list: {
    create: 'Create',
    join: 'Join',
    heading: 'Your guilds',
    usage: '{{guildCount}} of {{max}}',
    bestRank: 'Your best rank',
    rankInCategory: '{{rank}} in {{category}}',
    unranked: 'Answer a question to get a rank',
    loadFailed: 'We couldn’t load your guilds.',
    empty: {
      title: 'No guilds yet',
      message:
        'Settle who really knows their stuff.\nA guild is a private leaderboard for you and your friends, in every subject.',
      create: 'Create a guild',
      join: 'Join with a code',
    },
  },
  name: {
    label: 'Guild name',
    counter: '{{length}} / {{max}}',
    lengthRule: 'Use {{min}} to {{max}} characters.',
    tooShort: 'That name is too short',
    tooLong: 'That name is too long',
  },
  create: {
    title: 'Name your guild',
    message: 'You can rename it later.',
    submit: 'Create guild',
  },
  rename: {
    title: 'Rename your guild',
    message: 'Every member will see the change.',
    saved: 'Guild renamed',
  },
  created: {
    overline: 'Guild created',
    title: 'Invite your rivals',
    message: 'Anyone with this code can join,\nup to {{max}} members.',
    open: 'Open guild',
  },
  invitation: {
    share: 'Share code',
    shareFailed: 'We couldn’t open the share sheet. Try again.',
    greeting: 'Join my guild “{{name}}” on Witmark.',
    instructions: 'Enter the code {{code}} in the Guilds tab, or open {{link}}',
  },
  join: {
    title: 'Join a guild',
    message: 'Enter the 6-character code.',
    invitedMessage: 'Your invitation’s code is filled in.',
    privacyNote: 'The guild will see your ratings.',
    submit: 'Join guild',
    joined: 'You’re in {{name}}',
  },
  refusals: {
    guild_code_not_found: {
      title: 'No guild with that code',
      message: 'The owner may have made a new one.',
    },
    guild_full: {
      title: 'That guild is full',
      message:
        'It has {{maxGuildMembers}} members. Ask the owner to make room.',
    },
    guild_limit_reached: {
      title: 'You’re in {{maxGuilds}} guilds already',
      message: 'Leave one to make room for another.',
    },
    guild_owner_required: {
      title: 'Only the owner can do that',
      message: 'Ask the guild’s owner to make the change.',
    },
    invalid_name: {
      title: 'That name can’t be used',
      message: 'Remove any hidden or unusual characters.',
    },
    tooManyWrongCodes: {
      title: 'Too many wrong codes',
      message: 'Check the code, then try again in a few minutes.',
    },
  },
  leaderboard: {
    ratedCount: '{{ratedCount}} rated here',
    openPicker: 'All subjects',
    pickerTitle: 'Rank by subject',
    loadFailed: 'We couldn’t load this leaderboard.',
    ranksGained: 'Up {{rankCount}}',
    ranksLost: 'Down {{rankCount}}',
    movementExplanation: 'Arrows show places gained or lost. They reset daily.',
    showOwnRow: 'Show your place, {{rank}}',
    unrated: 'You’re unrated here',
    empty: {
      title: 'First place is open',
      message: 'Nobody here is rated in {{category}} yet. One answer takes it.',
    },
    alone: {
      title: 'It’s just you so far',
      message: 'Share the code to invite rivals.',
    },
  },
  actions: {
    open: 'Guild options',
    ownedByUser: 'You own this guild',
    ownedBy: 'Owned by {{name}}',
    rename: 'Rename',
    removeGuildMember: 'Remove a member',
  },
  regenerate: {
    action: 'Regenerate code',
    detail: 'The old code stops working',
    title: 'Make a new code?',
    message:
      '{{code}} and its invitation links will stop working. Everyone who has joined stays in.',
    confirm: 'Make a new code',
    doneTitle: 'Here’s the new code',
    doneMessage: 'The old one no longer works.',
  },
  leave: {
    action: 'Leave guild',
    title: 'Leave {{name}}?',
    cancel: 'Stay',
    done: 'You left {{name}}',
    keepsGuild: {
      detail: 'You can rejoin with the code',
      message:
        'You’ll drop off its leaderboards and keep your ratings. You can rejoin with the code.',
      confirm: 'Leave',
    },
    transfersOwnership: {
      detail: '{{successor}} becomes the owner',
      message:
        '{{successor}} becomes the owner. You’ll drop off the leaderboards and keep your ratings.',
      confirm: 'Leave and hand over',
    },
    deletesGuild: {
      detail: 'The guild will be deleted',
      message:
        'You’re its only member, so the guild and its code will be deleted. You keep your ratings.',
      confirm: 'Leave and delete',
    },
  },
  roster: {
    title: 'Members',
    heading: 'In order of joining',
    usage: '{{guildMemberCount}} of {{max}}',
    joined: 'Joined {{date}}',
    remove: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They’ll drop off the leaderboards, and can’t rejoin with the current code.',
    removeConfirm: 'Remove',
    removed: '{{name}} was removed',
  },
  coverage: {
    title: 'Subject coverage',
    detail: 'The best player in each subject',
    loadFailed: 'We couldn’t load the coverage.',
    total: 'of {{total}}',
    summary: '{{coveredCount}} of {{total}} subjects covered',
    complete: 'Every subject is covered',
    gapCount_one: '{{count}} gap to fill',
    gapCount_other: '{{count}} gaps to fill',
    ledCount_zero: 'You don’t lead any yet.',
    ledCount_one: 'You lead in {{count}} subject.',
    ledCount_other: 'You lead in {{count}} subjects.',
    gapsTitle: 'Nobody covers these',
    gapsMessage: 'Pick one and answer a question to claim it.',
    play: 'Play {{category}}',
    leadersTitle: 'Strongest players',
  },
  gone: {
    title: 'You’re not in this guild',
    message:
      'You left, or the owner removed you.\nYour ratings haven’t changed.',
    back: 'Back to your guilds',
  },
} as const;
