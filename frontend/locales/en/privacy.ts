export const privacy = {
  summary:
    'Your reviews are anonymous and your GPA is private. Zameel has no ads and no tracking, and you can export or delete your data at any time.',
  sections: {
    stored: {
      title: 'What we store',
      body:
        'Your account: e-mail address, display name, university, time zone, settings and sessions. With Google sign-in, also your Google account ID. With notifications on, also your phone’s notification token.\n' +
        'What you add: reviews, posts, comments, likes, votes, listings, photos, messages, seller ratings, saved items, suggestions, reports, blocks, your GPA record and your conversation with the assistant. We also keep your notifications and moderators’ decisions about your content.\n' +
        'We remove location and camera details from photos. We don’t read your location or your contacts. The barcode scanner works on your phone and sends no picture.',
    },
    visible: {
      title: 'Who sees it',
      body:
        'Anyone, even without an account, can see your posts, comments and listings, with your display name, university, verified badge and seller rating. Other users never see your e-mail address or your GPA.\n' +
        'A review shows its scores, text, course, term and month, and whether a verified student wrote it, but never who. Moderators don’t see that either. Your grade appears only in a summary of five or more grades. We keep the link to your account so that you can edit or delete the review.\n' +
        'A chat is between you and one other student. Moderators can read a message or an assistant answer that someone reports. Messages are not end-to-end encrypted: the people who run Zameel’s servers can access everything that is stored there.',
    },
    assistant: {
      title: 'The assistant and OpenAI',
      body:
        'Only after you agree, we send your question and the last 10 messages of the conversation to OpenAI, which writes the answer and may process it in another country. We add no name, e-mail address or GPA, so leave out anything that you don’t want to send.\n' +
        'We ask OpenAI not to store the conversation, but it may keep the text for up to 30 days to detect abuse, and we can’t delete that copy. You can clear the history or stop sending from the assistant’s menu.',
    },
    services: {
      title: 'Other services',
      body: 'Our mail provider receives your address to deliver sign-in codes. Google knows when you use Google sign-in, and Apple or Google issues your phone’s notification token. The app has no advertising or analytics services.',
    },
    phone: {
      title: 'On your phone',
      body: 'Your phone keeps your session, drafts, GPA record and recently viewed pages, so that the app works offline. Signing out removes them. As a guest, your GPA record never leaves the phone.',
    },
    retention: {
      title: 'How long we keep it',
      body:
        'Your content stays until you delete it or your account. Notifications are deleted after 90 days, photos that you never publish after 7 days, and sessions after 60 days without use.\n' +
        'Our request log holds no names, addresses or text. When you are not signed in, we may keep your IP address for one minute to limit abuse.',
    },
    choices: {
      title: 'Export and deletion',
      body:
        'Export my data, in your profile, gives you one file with what your account holds.\n' +
        'Delete my data removes your account and its content after 14 days. Until then you can cancel, and signing in again cancels too. Messages that you sent stay in the other person’s chat, and entries that you suggested stay in the catalog, both without your name. Backups keep a copy until they are replaced.',
    },
  },
} as const;
