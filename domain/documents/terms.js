export function buildTermsSections({ operatorName, operatorContact }) {
  return [
    {
      heading: 'About these terms',
      paragraphs: [
        `Leeway is provided by ${operatorName} (“we”). By using it you agree to these terms. The privacy policy explains how we handle your data.`,
      ],
    },
    {
      heading: 'Leeway is not a medical service',
      paragraphs: [
        'Classes and scores are for general wellbeing. They do not diagnose, treat or prevent any condition, and they don’t replace a doctor or therapist. In an emergency, call your local emergency number.',
        'Stop any exercise that hurts or makes you dizzy or more distressed. Don’t follow a class while driving or in water. If you are pregnant or have a heart or breathing condition, ask a clinician before trying breathing or movement classes.',
        'The illustrated coaches are fictional characters. Their classes were written by an AI model from published techniques, not by clinicians.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You sign in with a code sent to your email address, so anyone who can read your mail can open your account. Keep your mailbox secure.',
        'You can delete your account in Settings at any time.',
      ],
    },
    {
      heading: 'Leeway Plus',
      paragraphs: [
        'Check-ins, Calm now and a selection of classes are free. Leeway Plus is an optional subscription that unlocks every class, the series, your Mental Fitness score and Progress.',
        'The App Store or Google Play bills you monthly or yearly, at the price shown before you buy. The subscription renews automatically unless you cancel it in the store at least 24 hours before the period ends. The store handles refunds.',
        'Deleting your account or removing the app does not cancel a subscription. A subscription unlocks one Leeway account at a time, and restoring it moves it to the account you are signed in to.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Classes are for your personal use. Don’t copy or resell them, try to open someone else’s account, or disrupt the service.',
      ],
    },
    {
      heading: 'Changes and availability',
      paragraphs: [
        'We may add, change or withdraw classes, and we can’t promise that Leeway will always be available. The current terms are always here in the app and on our website.',
        'Nothing in these terms limits your rights under the consumer law where you live.',
      ],
    },
    {
      heading: 'Contact us',
      paragraphs: [`Send questions about these terms to ${operatorContact}.`],
    },
  ];
}
