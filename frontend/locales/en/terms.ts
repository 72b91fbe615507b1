export const terms = {
  summary:
    'Be honest, be fair to the people that you write about, and check anything that matters. By using Zameel you agree to these terms.',
  sections: {
    account: {
      title: 'Your account',
      body: 'Zameel is for university students. Use one account, with an address that is yours, and don’t pose as anyone else. Zameel is independent of the universities that it lists.',
    },
    reviews: {
      title: 'Reviews',
      body: 'Review only what you experienced yourself. Write about teaching, courses and campus life, not about anyone’s looks, beliefs, origin or private life. Don’t review yourself, and don’t write a review in return for anything.',
    },
    prohibited: {
      title: 'What is not allowed',
      body:
        'We don’t tolerate harassment, threats, hate speech, defamation, sexual content, or anything that exploits or endangers children.\n' +
        'Also not allowed: other people’s private information, spam, scams, leaked exams, selling coursework, pirated books, and anything else that is illegal where you are.',
    },
    moderation: {
      title: 'Reports and moderation',
      body:
        'You can report reviews, posts, comments, listings, messages, users and assistant answers, and you can block users. Three reports hide a review, post, comment or listing until a moderator decides.\n' +
        'Moderators can hide content and suspend accounts. A suspended account can read, but not write. Contact us if you think that a decision is wrong.',
    },
    market: {
      title: 'Buying and selling',
      body: 'Zameel only connects buyers and sellers. You arrange payment and handover yourselves, outside the app, and we can’t guarantee a book or refund a payment. Meet in a public place, and see the book before you pay.',
    },
    accuracy: {
      title: 'The assistant and your GPA',
      body: 'The assistant answers up to 30 study questions a day, and can be wrong. Follow your university’s rules on using AI. The GPA calculator is an estimate: your transcript is the official record.',
    },
    content: {
      title: 'Your content',
      body: 'What you write stays yours. You allow us to store it and show it in Zameel until it is deleted, and you confirm that you have the right to share it. Reviews are their authors’ opinions, not ours.',
    },
    service: {
      title: 'The service',
      body: 'We provide Zameel as it is, and may change or stop parts of it. When these terms change, the new version appears here. You can delete your account from your profile at any time.',
    },
  },
} as const;
