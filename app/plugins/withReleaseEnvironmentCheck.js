const REQUIRED_VARIABLES = [
  {
    name: 'EXPO_PUBLIC_API_URL',
    requirement: 'an HTTPS URL such as https://api.example.com',
    isValid: (value) => value.startsWith('https://') && URL.canParse(value),
  },
  {
    name: 'EXPO_PUBLIC_OPERATOR_NAME',
    requirement: 'the operator name for the privacy policy and terms',
    isValid: (value) => value.trim() !== '',
  },
  {
    name: 'EXPO_PUBLIC_OPERATOR_EMAIL',
    requirement: 'a contact address such as help@example.com',
    isValid: (value) => /^\S+@\S+$/.test(value),
  },
];

function findEnvironmentProblems(environment) {
  return REQUIRED_VARIABLES.filter(({ name, isValid }) => !isValid(environment[name] ?? '')).map(
    ({ name, requirement }) =>
      `${name} must be ${requirement}, received ${JSON.stringify(environment[name])}`,
  );
}

/**
 * Stops a release build whose environment is incomplete. Expo sets NODE_ENV to production when it
 * bundles for release. Only the dev/ project lists the web platform, and it is never released.
 */
module.exports = function withReleaseEnvironmentCheck(config) {
  const isReleaseBuild = process.env.NODE_ENV === 'production' && !config.platforms.includes('web');
  const problems = isReleaseBuild ? findEnvironmentProblems(process.env) : [];
  if (problems.length > 0) {
    throw new Error(['Cannot build a release (see docs/release.md):', ...problems].join('\n  '));
  }
  return config;
};
