export const URGENT_CARE_ADVICE =
  'New chest pain, fainting or severe breathlessness needs urgent medical care.';
