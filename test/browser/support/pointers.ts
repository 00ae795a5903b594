const STEP_LENGTH = 24;

function pointerOn(device) {
  let at;
  return {
    ...device,
    down(point) {
      at = point;
      return device.down(point);
    },
    async moveTo(
      { x = at.x, y = at.y },
      steps = Math.ceil(Math.hypot(x - at.x, y - at.y) / STEP_LENGTH),
    ) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = {
          x: from.x + ((x - from.x) * step) / steps,
          y: from.y + ((y - from.y) * step) / steps,
        };
        await device.move(at);
      }
    },
  };
}

/** Real touch input: the browser decides about scrolling, cancelling and clicking. */
export async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return pointerOn({
    needsHold: true,
    send,
    down: (point) => send("touchStart", point),
    move: (point) => send("touchMove", point),
    up: () => send("touchEnd"),
    cancel: () => send("touchCancel"),
  });
}

export function createMouse({ mouse }) {
  const move = ({ x, y }) => mouse.move(x, y);
  return pointerOn({
    down: (point) => move(point).then(() => mouse.down()),
    move,
    up: () => mouse.up(),
  });
}

/** A point of an element that has stopped moving, by default its middle. */
export async function pointOf(locator, across = 0.5, down = 0.5) {
  await (await locator.elementHandle()).waitForElementState("stable");
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * across, y: y + height * down };
}
