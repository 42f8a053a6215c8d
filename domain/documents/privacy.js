export function buildPrivacySections({ operatorName, operatorContact }) {
  return [
    {
      heading: 'In short',
      paragraphs: [
        'Your health data and scores stay on your phone. Leeway has no adverts, analytics or trackers, and we never sell your data. You can export it or delete it in Settings at any time.',
        `Leeway is run by ${operatorName} (“we”), which is responsible for the data described here.`,
      ],
    },
    {
      heading: 'Health data stays on your phone',
      paragraphs: [
        'With your permission, Leeway reads your sleep, heart-rate variability, resting heart rate and steps from Apple Health or Health Connect. It uses them only to work out and explain your Mental Fitness score. It never writes to your health store.',
        'These readings and your scores are never sent to us or to anyone else, and Leeway keeps them out of your phone’s backups. They leave your phone only if you export your data and share the file yourself.',
        'You can withdraw permission in Apple Health or Health Connect. Signing out or deleting your account erases Leeway’s copy.',
      ],
    },
    {
      heading: 'What we store on our server',
      paragraphs: [
        'Your email address, to send you the codes that sign you in or confirm a deletion. We send no other mail.',
        'Your concerns, causes, coach, time zone and reminder times, whether you connected health data, and your phone’s notification token if it has one.',
        'Your mood and stress check-ins, the classes you played and how you felt before and after, your favourites and your series progress. We keep these so that your history returns when you sign in on another phone.',
        'If you subscribe: the plan, its expiry date and the store’s reference for the purchase. We never see your payment details.',
      ],
    },
    {
      heading: 'Security',
      paragraphs: [
        'The app talks to our server over an encrypted connection. Sign-in codes and tokens are stored on the server only as hashes.',
        'To stop abuse, we count sign-in attempts by email address and IP address. Those counts are stored under hashes and expire within a day. The server’s log of requests and errors holds no addresses or check-ins.',
      ],
    },
    {
      heading: 'Who else is involved',
      paragraphs: [
        'The app contacts only our server and your phone’s own platform, Apple or Google. They take subscription payments, and our server asks them whether a purchase is valid. Apple also issues an iPhone’s notification token.',
        'The companies that host our server and deliver our videos and mail handle data only on our behalf.',
        'Recommendations and reminders are worked out on your phone. A reminder never names your concerns on the lock screen.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'We keep your data until you delete your account, in Settings or on our website. Deleting it erases your data from our database at once, and from the phone that you delete it on. Copies in our backups expire within 30 days.',
        'If you used Leeway on another phone, that phone is signed out the next time Leeway connects. Remove the app from it to erase its copy.',
      ],
    },
    {
      heading: 'Your choices and rights',
      paragraphs: [
        'Check-ins, health data and reminders are all optional. In Settings you can change your choices, export your data as a file, or delete your account.',
        `To ask about your data, correct it or object to its use, write to ${operatorContact}. You can also complain to the data protection authority where you live.`,
      ],
    },
  ];
}
