/** A browser, unlike a phone, refuses to resume an AudioContext before the user's first gesture. */
export function deferAudioUntilGesture(): void {
  const firstGesture = new Promise((resolve) => {
    for (const eventType of ['pointerup', 'keydown']) {
      addEventListener(eventType, resolve, { capture: true, once: true });
    }
  });
  const { resume } = AudioContext.prototype;
  AudioContext.prototype.resume = async function () {
    if (!navigator.userActivation.hasBeenActive) await firstGesture;
    return resume.call(this);
  };
}
