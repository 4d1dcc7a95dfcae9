import { Platform } from 'react-native';

/** This device's store, and its page for changing or cancelling a subscription. */
export const STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' };
