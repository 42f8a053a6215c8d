export function buildHelpSections({ operatorContact }) {
  return [
    {
      heading: 'I need help right now',
      paragraphs: [
        'If you or someone else is in danger, call your local emergency number. Leeway is not a medical or crisis service, and nobody is watching your check-ins.',
        'For a hard moment, tap Calm now on Home or on the welcome screen. It guides your breathing for one minute, and needs no account, subscription or connection.',
      ],
    },
    {
      heading: 'My sign-in code hasn’t arrived',
      paragraphs: [
        'Check your spam folder and the spelling of your address, then ask for a new code. A code works once and lasts 10 minutes, and only the newest one works.',
      ],
    },
    {
      heading: 'How are my classes chosen?',
      paragraphs: [
        'Leeway looks at the concerns and causes you picked, your coach, your latest check-in and the time of day. It favours classes that you haven’t finished in the last week.',
        'You can change your concerns, causes and coach in Settings.',
      ],
    },
    {
      heading: 'How do I practise safely?',
      paragraphs: [
        'Never practise while driving or in water. Stop any exercise that hurts or makes you dizzy or more distressed, and breathe normally.',
        'The coaches are illustrated guides, not real people or health professionals. If you keep struggling, talk to a doctor or therapist.',
      ],
    },
    {
      heading: 'How does the Mental Fitness score work?',
      paragraphs: [
        'The score runs from 0 to 100 and is worked out on your phone. Sleep counts for 40%, against a goal of 8 hours. Resilience to stress counts for 35%. Activity counts for 25%, against a goal of 8,000 steps. If a part is missing, the others make up the score.',
        'Resilience compares your heart-rate variability with your own previous two weeks, so 50 is typical for you. It needs a wearable and five earlier days of readings.',
        'The score is a guide to your habits, not a diagnosis.',
      ],
    },
    {
      heading: 'Why is my score missing?',
      paragraphs: [
        'The score needs Leeway Plus and permission to read Apple Health or Health Connect. Open Settings and choose Health data to connect again.',
        'If it is connected, check that your watch or ring shares its data with Apple Health or Health Connect. Some wearables keep heart-rate variability in their own app.',
      ],
    },
    {
      heading: 'Why didn’t my reminder arrive?',
      paragraphs: [
        'Check that the reminder is on in Settings and that your phone allows notifications from Leeway. Each reminder comes at most once a day, and none is set between your evening and morning times. Android may deliver one late to save battery.',
        'Reminders are set two weeks ahead, so they stop if you don’t open Leeway for two weeks. After travelling, open Leeway once to move them to your new time zone.',
      ],
    },
    {
      heading: 'What works offline?',
      paragraphs: [
        'You can use Calm now, check in, and browse your classes and history. Changes are kept on your phone and sent when Leeway is next online. Videos need a connection.',
        'Leeway Plus stays unlocked for three days without a connection.',
      ],
    },
    {
      heading: 'How do I cancel or restore Leeway Plus?',
      paragraphs: [
        'To cancel, open Settings and choose Manage subscription. You keep Leeway Plus until the end of the period you paid for.',
        'If you have paid and classes are still locked, open a locked class and choose Restore purchase.',
      ],
    },
    {
      heading: 'I have a new phone',
      paragraphs: [
        'Sign in with the same email address and your choices and history come back. Your phone will ask again about health data and notifications. Scores are worked out afresh from the health data on the new phone.',
      ],
    },
    {
      heading: 'How do I export or delete my data?',
      paragraphs: [
        'Both are free, in Settings. Export my data gives you a file to save or share. Delete account erases your account at once, but does not cancel a subscription.',
      ],
    },
    {
      heading: 'Contact us',
      paragraphs: [`For anything else, write to ${operatorContact}.`],
    },
  ];
}
