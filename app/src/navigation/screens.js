// Each value loads its screen on first use, which keeps unopened screens off the launch path.

/** The first screen of a stage is its initial route. */
export const SCREENS_BY_STAGE = {
  signedOut: {
    Welcome: () => require('../screens/auth/WelcomeScreen').WelcomeScreen,
    EmailEntry: () => require('../screens/auth/EmailEntryScreen').EmailEntryScreen,
    CodeEntry: () => require('../screens/auth/CodeEntryScreen').CodeEntryScreen,
  },
  accountLoading: {
    AccountLoading: () => require('../screens/launch/AccountLoadingScreen').AccountLoadingScreen,
  },
  onboarding: {
    Onboarding: () => require('../screens/onboarding/OnboardingScreen').OnboardingScreen,
  },
  healthSetup: {
    HealthSetup: () => require('../screens/health/HealthPermissionScreen').HealthPermissionScreen,
  },
  member: {
    Tabs: () => require('./TabNavigator').TabNavigator,
    Player: () => require('../screens/player/PlayerScreen').PlayerScreen,
    Paywall: () => require('../screens/paywall/PaywallScreen').PaywallScreen,
    SeriesDetail: () => require('../screens/series/SeriesDetailScreen').SeriesDetailScreen,
    SeriesCompletion: () =>
      require('../screens/series/SeriesCompletionScreen').SeriesCompletionScreen,
    Coach: () => require('../screens/coach/CoachScreen').CoachScreen,
    CoachPicker: () => require('../screens/coach/CoachPickerScreen').CoachPickerScreen,
    HealthPermission: () =>
      require('../screens/health/HealthPermissionScreen').HealthPermissionScreen,
    ScoreDetails: () => require('../screens/progress/ScoreDetailsScreen').ScoreDetailsScreen,
    PracticeDay: () => require('../screens/progress/PracticeDayScreen').PracticeDayScreen,
    Settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
    ConcernsEditor: () => require('../screens/settings/ConcernsEditorScreen').ConcernsEditorScreen,
    DeleteAccount: () => require('../screens/settings/DeleteAccountScreen').DeleteAccountScreen,
  },
};

/** Reachable in every stage, without an account. */
export const PUBLIC_SCREENS = {
  BreathingGuide: () =>
    require('../screens/breathingGuide/BreathingGuideScreen').BreathingGuideScreen,
  Document: () => require('../screens/documents/DocumentScreen').DocumentScreen,
};
