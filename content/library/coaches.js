/** The coaches are illustrated guides, so a bio describes a style and claims no qualification. */
export const COACHES = [
  {
    id: 'maya',
    name: 'Maya',
    specialty: 'Breathing through stress',
    bio: 'Maya breathes every breath with you and does the counting, so you don’t have to. Choose her when you want calm company and one simple thing to follow.',
  },
  {
    id: 'theo',
    name: 'Theo',
    specialty: 'Anger and relationships',
    bio: 'Theo keeps it short and says it straight. He helps you cool down, find the words and get back in touch. Choose him if soft talk makes you roll your eyes.',
  },
  {
    id: 'hana',
    name: 'Hana',
    specialty: 'Meditation and focus',
    bio: 'Hana asks quiet questions and leaves room for the answers. She works with whatever is around you: a sound, a colour, a cup of tea. Choose her when your head feels crowded.',
  },
  {
    id: 'imani',
    name: 'Imani',
    specialty: 'Movement and energy',
    bio: 'Imani starts with the body and cheers on the smallest effort. Everything she leads can be done from a chair or a bed. Choose her if sitting still isn’t your thing.',
  },
  {
    id: 'owen',
    name: 'Owen',
    specialty: 'Untangling worried thoughts',
    bio: 'Owen takes a worry apart one question at a time, with ideas from CBT and a dry sense of humour. Choose him if you like to think your way through things.',
  },
  {
    id: 'ruth',
    name: 'Ruth',
    specialty: 'Sleep and self-kindness',
    bio: 'Ruth is never in a hurry and never asks you to try harder. Choose her for long nights, and for days when you’ve been hard on yourself.',
  },
];
