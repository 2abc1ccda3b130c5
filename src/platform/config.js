import Config from 'react-native-config';

import packageJson from '../../package.json';

/** Reads the settings that the native build took from the .env file. */
export function readConfig({ isDebugBuild }) {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '');
  const allowedSchemes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!allowedSchemes.some(scheme => apiUrl?.startsWith(scheme))) {
    throw new Error(
      `API_URL in .env must start with ${allowedSchemes.join(' or ')}, got ${apiUrl}`,
    );
  }
  return { apiUrl, appVersion: packageJson.version, contactEmail: Config.CONTACT_EMAIL };
}
