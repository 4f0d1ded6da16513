module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['functions/lib', '.cache'],
};
