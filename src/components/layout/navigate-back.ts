import { router } from 'expo-router';

/** A screen that a link or a notification opened may have no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
