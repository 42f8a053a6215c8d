export const selectHasAnsweredHealthPrompt = () => true;
