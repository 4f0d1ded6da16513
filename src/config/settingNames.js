/** The environment variables that Babel writes into the bundle. */
exports.SETTING_NAMES = [
  'CHANCERY_FIREBASE_API_KEY',
  'CHANCERY_FIREBASE_PROJECT_ID',
  'CHANCERY_FUNCTIONS_REGION',
];
