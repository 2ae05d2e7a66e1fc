import { createDevBilling } from './createDevBilling';
import { getDevApiUrl } from './getDevApiUrl';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';

const apiUrl = getDevApiUrl();
const services = createDeviceServices(apiUrl);

registerApp({ ...services, billing: createDevBilling(apiUrl, services.tokenStorage) });
