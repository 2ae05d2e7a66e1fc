import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const config: ExpoConfig = { ...productionConfig, name: 'Meantime Dev' };

export default config;
