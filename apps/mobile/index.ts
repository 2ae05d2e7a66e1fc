import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, then rebuild.');

registerApp(createDeviceServices(apiUrl.replace(/\/+$/, '')));
