export const members = {
  people: "People",
  you: "you",
  reach: {
    label: "An alarm reaches",
    total: " of {{count}}",
    everyone: "Everyone can be reached",
    unreachable_one: "{{count}} person would not be told",
    unreachable_other: "{{count}} people would not be told",
    advice:
      "To be reached, a person needs push allowed or a confirmed address, with alarms switched on.",
  },
  channels: { push: "Push", mail: "E-mail", both: "Push and e-mail", none: "Can't be reached" },
  unreachableSelf: "Alarms won't reach you",
  unreachableSelfAdvice: "See why in Notifications.",
  remove: {
    label: "Remove {{name}}",
    action: "Remove member",
    title: "Remove this member?",
    message:
      "{{name}} loses this home at once: no alerts, no arming and no history. Their past actions stay in History.",
  },
  leave: {
    action: "Leave home",
    title: "Leave this home?",
    message:
      "You will get no more alerts from {{name}} and can't see its history. To come back you need a new invitation.",
  },
  invite: {
    action: "Invite by e-mail",
    message:
      "We e-mail them a code that works once, for {{count}} days. Members can arm, disarm, get alerts and read history. They can't change devices.",
    submit: "Send invitation",
    sent: "Invitation sent",
    pending: "Pending invitations",
    loadFailed: "Couldn't load the invitations",
    expires: "Valid until {{time}}",
    copy: "Copy code",
    copied: "Code copied",
    share: "Share",
    shareText: "Join {{name}} on Sillwatch with the invite code {{code}}: {{link}}",
  },
  revoke: {
    label: "Revoke the invitation to {{email}}",
    action: "Revoke invitation",
    title: "Revoke this invitation?",
    message: "The code sent to {{email}} will stop working.",
  },
  join: {
    title: "Enter invite code",
    heading: "Join a home",
    message:
      "Use the {{count}}-character code from your invitation. As a member you get the home's alerts, and can arm and disarm it.",
    code: "Invite code",
    submit: "Join home",
    joined: "You joined {{name}}",
    signedOutTitle: "Invitation",
    signedOutHeading: "You're invited to a home",
    signedOutMessage:
      "Sign up or sign in to accept. You will get the home's alerts, and can arm and disarm it.",
  },
};
