import { registerApp } from './registerApp';
import { createNativeAdapters } from './services/device/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is built');

registerApp({ apiUrl, adapters: createNativeAdapters() });
