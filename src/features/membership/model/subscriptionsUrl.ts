import {Platform} from 'react-native';

/** The store's page on which the user changes or cancels a subscription. */
export function getSubscriptionsUrl(): string {
  return Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';
}
