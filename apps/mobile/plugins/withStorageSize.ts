import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { STORAGE_SIZE_MB } from './storageSize';

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withStorageSize;
