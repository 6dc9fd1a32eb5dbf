<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EADCC3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A130E" media="(prefers-color-scheme: dark)" />
    <title>Espresso Shot Logger</title>
    <script>
      // The first use of the browser's file system, and of Intl, is slow. Both happen while the app downloads.
      navigator.storage?.getDirectory().catch(() => {});
      setTimeout(() => (1).toLocaleString() + new Date().toLocaleString());
    </script>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="preload" href="/fonts/slab.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/icons.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Bitter;
        font-weight: 700;
        src: url(/fonts/slab.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Bitter;
        font-weight: 700;
        src: url(/fonts/slab-more.woff2);
        font-display: swap;
        unicode-range: U+180-52F, U+1E00-1EFF;
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/icons.woff2);
        font-display: block;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eadcc3;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* Japanese has no spaces, so a heading would break within a word. */
      [role='heading']:lang(ja) {
        word-break: auto-phrase;
      }
      ::selection {
        background: rgb(185 119 47 / 35%);
      }
      :focus-visible {
        outline: 2px solid #86400f;
        outline-offset: -2px;
      }
      [aria-checked='true']:focus-visible,
      [role='button']:focus-visible {
        outline: 3px solid #b9772f;
        outline-offset: -1px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a130e;
        }
        :focus-visible {
          outline-color: #e6ae6c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Espresso Shot Logger needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
