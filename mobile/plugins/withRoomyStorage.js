const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB unless told otherwise, which one large catalogue can fill. */
module.exports = function withRoomyStorage(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((item) => item.key !== key), { type: 'property', key, value: '200' }];
    return mod;
  });
};
