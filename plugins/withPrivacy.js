module.exports = function withPrivacy(config) {
  return config;
};
