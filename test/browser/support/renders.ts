/** Listens as React's developer tools do. The returned function says what `act` made React render. */
export async function watchRenders(page) {
  await page.addInitScript(() => {
    const lastProps = new WeakMap();
    window.renders = { commits: 0, cards: [] };
    window["__REACT_DEVTOOLS_GLOBAL_HOOK__"] = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot() {
        window.renders.commits++;
        for (const card of document.querySelectorAll("[data-testid^=card-]")) {
          const marks = card.querySelector("[role=img]");
          const props = marks[Object.keys(marks).find((key) => key.startsWith("__reactProps"))];
          if (lastProps.get(marks) !== props)
            window.renders.cards.push(card.dataset.testid.slice("card-".length));
          lastProps.set(marks, props);
        }
      },
    };
  });

  return async (act) => {
    await page.evaluate(() => (window.renders = { commits: 0, cards: [] }));
    await act();
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return page.evaluate(() => window.renders);
  };
}
