import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-dev-client asks for the local network to find a development server, which a release never looks for. */
const withoutLocalNetworkPrompt: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });

export default withoutLocalNetworkPrompt;
