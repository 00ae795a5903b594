<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1E7050" />
    <meta name="description" content="A personal Kanban board: offline, no account, no ads." />
    <title>Fourlane</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/full-bleed-180.png" />
    <script>
      document.documentElement.dataset.theme = localStorage.getItem("fourlane-theme") ?? "system";
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #141716);
        overscroll-behavior: none;
      }
      html[data-theme="light"] {
        color-scheme: light;
      }
      html[data-theme="dark"] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
        overflow: visible;
      }
      button,
      [data-hover-shades] {
        user-select: none;
      }
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: thin;
      }

      :focus-visible {
        outline: 2px solid var(--colors-brand);
        outline-offset: -2px;
      }
      [data-hover-shades="self"]:focus-visible {
        box-shadow: inset 0 0 0 4px var(--colors-card);
      }
      #sheet-heading:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      /* A finger would leave the hover behind on whatever it touched last. */
      @media (hover: hover) {
        [data-hover-shades="self"]:hover,
        [data-hover-shades="child"]:hover > * {
          background-image: linear-gradient(var(--colors-hover), var(--colors-hover));
        }
      }

      /* The list clips each row to its own box, and cards must slide out of theirs during a drag. */
      .legend-list-content-container > div > div {
        contain: layout style !important;
      }

      /* A card takes its presses whole, so Chromium need not map a touch area for each of its parts. */
      #lanes button > * {
        pointer-events: none;
      }

      /* Unlike hidden overflow, this cannot be scrolled sideways by a focused card. */
      #lanes {
        overflow: clip;
      }

      /* Layers of their own, so that moving one paints no card again. Chromium would still regroup
         every layer on each move, unless an animation is due. This one waits for ever. */
      #held-card,
      #held-card > div,
      #open-tab,
      #lanes > div {
        will-change: transform;
        animation: stand-by 1s 1s paused;
      }
      @keyframes stand-by {
        to {
          transform: none;
        }
      }
      #lanes [role="group"] > div {
        will-change: scroll-position;
      }

      #lanes > div > div {
        content-visibility: auto;
      }

      #announcements {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>Fourlane needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="status" aria-live="polite"></div>
    <script>
      // The router and the cards both need locale data. Load it while the app is on its way.
      "a".localeCompare("b");
      new Date().toLocaleDateString();
    </script>
  </body>
</html>
