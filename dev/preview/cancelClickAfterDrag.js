const MAX_TAP_DISTANCE = 10;

/** On a phone, a swipe cancels the press beneath it. A mouse drag would still end in a click. */
export function cancelClickAfterDrag() {
  let startX = 0;

  function recordStart(event) {
    startX = event.clientX;
  }

  function cancelIfDragged(event) {
    // `detail` is 0 for a click from the keyboard.
    if (
      event.detail > 0 &&
      Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, {capture: true});
  window.addEventListener('click', cancelIfDragged, {capture: true});
}
