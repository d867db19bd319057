const MAX_TAP_DISTANCE = 10;

/** A swiped card moves with the pointer, so a browser ends the swipe with a click. A phone cancels the press. */
export function cancelClicksAfterDrags(): void {
  let origin = { clientX: 0, clientY: 0 };
  addEventListener('pointerdown', (event) => (origin = event), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.clientX - origin.clientX, event.clientY - origin.clientY);
      if (event.pointerType === 'mouse' && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
