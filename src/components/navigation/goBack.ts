import { router } from 'expo-router'

/** Returns to the previous screen, or to Create when the app was opened on the current one. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
