module.exports = function withExactAlarms(config) {
  return config;
};
