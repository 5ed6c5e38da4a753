// expo-video's web player drops the promise of `video.play()`, which rejects when a pause or an
// unmount follows before playback starts. Phones report no error for that. This module is imported
// first, so that its listener runs before the one that opens Expo's error overlay.
window.addEventListener('unhandledrejection', (event) => {
  const { reason } = event
  if (
    reason instanceof DOMException &&
    reason.name === 'AbortError' &&
    reason.message.includes('play()')
  ) {
    event.preventDefault()
    event.stopImmediatePropagation()
  }
})
